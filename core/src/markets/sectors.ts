/** Taiwan's industry codes, as the company profiles publish them, with both names. */
const SECTOR_NAMES: Record<string, [name: string, nameEn: string]> = {
  '01': ['水泥工業', 'Cement'],
  '02': ['食品工業', 'Food'],
  '03': ['塑膠工業', 'Plastics'],
  '04': ['紡織纖維', 'Textiles'],
  '05': ['電機機械', 'Machinery'],
  '06': ['電器電纜', 'Electrical & Cable'],
  '08': ['玻璃陶瓷', 'Glass & Ceramics'],
  '09': ['造紙工業', 'Paper'],
  '10': ['鋼鐵工業', 'Steel'],
  '11': ['橡膠工業', 'Rubber'],
  '12': ['汽車工業', 'Automobiles'],
  '14': ['建材營造', 'Construction'],
  '15': ['航運業', 'Shipping'],
  '16': ['觀光餐旅', 'Tourism'],
  '17': ['金融保險業', 'Financials'],
  '18': ['貿易百貨', 'Trading & Retail'],
  '20': ['其他', 'Other'],
  '21': ['化學工業', 'Chemicals'],
  '22': ['生技醫療業', 'Biotech & Medical'],
  '23': ['油電燃氣業', 'Oil, Gas & Power'],
  '24': ['半導體業', 'Semiconductors'],
  '25': ['電腦及週邊設備業', 'Computers'],
  '26': ['光電業', 'Optoelectronics'],
  '27': ['通信網路業', 'Communications'],
  '28': ['電子零組件業', 'Electronic Parts'],
  '29': ['電子通路業', 'Electronics Trade'],
  '30': ['資訊服務業', 'IT Services'],
  '31': ['其他電子業', 'Other Electronics'],
  '32': ['文化創意業', 'Culture & Media'],
  '33': ['農業科技', 'Agritech'],
  '35': ['綠能環保', 'Green Energy'],
  '36': ['數位雲端', 'Digital & Cloud'],
  '37': ['運動休閒', 'Sports & Leisure'],
  '38': ['居家生活', 'Household'],
  '91': ['存託憑證', 'Depositary Receipts'],
};

export const FINANCIAL_SECTOR = '17';
export const SECTOR_CODES = Object.keys(SECTOR_NAMES).sort();

/** A code that the exchange adds later is named by the code itself. */
export function getSectorNames(sectorCode: string): { name: string; name_en: string } {
  const [name, nameEn] = SECTOR_NAMES[sectorCode] ?? [sectorCode, sectorCode];
  return { name, name_en: nameEn };
}
