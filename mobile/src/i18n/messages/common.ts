import { defineMessages } from '../defineMessages';

export const commonMessages = defineMessages({
  en: {
    appName: 'Hongpan',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    loading: 'Loading',
    retry: 'Retry',
    save: 'Save',
    discard: {
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      action: 'Discard',
    },
    errors: {
      network: 'Cannot reach Hongpan. Check your connection.',
      timeout: 'The server is taking too long to answer.',
      rateLimited: 'Too many requests. Wait a moment and try again.',
      server: 'Something went wrong on our side.',
      storage: 'The change could not be saved. Free up space on this phone.',
    },
    crash: {
      title: 'Something went wrong',
      hint: 'Your watchlists and holdings are not affected.',
      action: 'Restart',
    },
  },
  'zh-TW': {
    appName: '紅盤',
    back: '返回',
    cancel: '取消',
    close: '關閉',
    delete: '刪除',
    loading: '載入中',
    retry: '重試',
    save: '儲存',
    discard: {
      title: '要捨棄變更嗎？',
      message: '你輸入的內容尚未儲存。',
      action: '捨棄',
    },
    errors: {
      network: '無法連線到紅盤，請檢查網路。',
      timeout: '伺服器回應逾時。',
      rateLimited: '操作太頻繁，請稍後再試。',
      server: '伺服器發生問題。',
      storage: '無法儲存變更，請清出手機的儲存空間。',
    },
    crash: {
      title: '發生問題',
      hint: '你的自選股與庫存不受影響。',
      action: '重新啟動',
    },
  },
});
