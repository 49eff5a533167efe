/** Names of instruments that often mean something else. The list is model-written. */
export const EVERYDAY_WORDS = new Set(
  `幸福 大成 統一 泰山 福壽 華夏 大洋 地球 再生 宏遠 得力 台南 正道 大山 冠軍 春雨 南港 中華 精英
   藍天 大同 全新 卓越 國產 太子 新建 京城 根基 新興 國賓 美食 農林 全台 遠見 大量 全科 創意
   材料 上品 正文 太極 傳奇 三星 建國 長虹 鳳凰 動力 華東 至上 無敵 神州 櫻花 巨大 秋雨 全國 信義
   安心 精華 精湛 大甲 綠意 六角 五福 王座 滿心 全域 精確 光環 海灣 典範 聚積 中天 聯合 光明 合一
   大略 力士 辣椒 數字 世紀 世界 光譜 青雲 新華 雙喜 陸海 全家 橘子 慶生 大樹 互動 宏觀 綠茵 樂意
   星雲 博大 紅木 大江 大地 霹靂 花王 時報 有益 統領 精誠 東洋 東森 黃金 白金 台產 新產 新鋼
   大將 大飲 和大 建大 中電 中環 中航 中台 中工 大中 大立 光罩 資通 可成 特力 及成 進階 新門
   是方 必應 科定 新代 神準 神盾 雙鍵 精金 達能 達新 日成 力達 和成 佳能 居易 永固
   惠普 國化 聯發 華電 興農 上洋 綠電 加高 全達 天品 台名 超微
   台灣大 大台北 先進光 第一店 新天地 太空梭 所羅門 新零售 雲嘉南 創業家 大車隊 大武山 地心引力
   系統電 全國電 大學光 中華化 中華食 山林水 越南控 護國神山 小七 發哥 小摩 ASIA MORE TEAM APEC
   APAC MARS SPEC Alpha Amazing Array Changing Chief Formosa Forward Genesis Honor Horizon Hunt
   Orange Planet Promise Solar Supreme Ways`.split(/\s+/),
);

/** Longer names that contain a company's name and are not that company. */
export const UNRELATED_NAMES =
  `長榮大學 長榮中學 陽明山 陽明交大 陽明交通大學 蘋果日報 中華電視 第一金融 台塑生醫 台塑牛排`.split(
    ' ',
  );
