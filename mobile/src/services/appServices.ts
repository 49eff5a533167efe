import type { i18n as I18n } from 'i18next';
import type { ComponentType } from 'react';
import type { ColorSchemeName } from 'react-native';
import type { ApiClient } from '../api/apiClient';
import type { AppSocket } from '../api/createSocket';
import type { TokenStore } from '../auth/tokenStore';
import type { BillingService } from '../billing/billingService';
import type { DateInputProps } from '../components/SystemDateInput';
import type { FileService } from '../files/fileService';
import type { PushService } from '../push/pushService';
import type { WebViewProps } from '../screens/news/SystemWebView';

/** What differs between the production entry point, the dev entry point and a test. */
export interface AppServices {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  tokenStore: TokenStore;
  fileService: FileService;
  DateInput: ComponentType<DateInputProps>;
  WebView: ComponentType<WebViewProps>;
  /** Themes what the system draws: dialogs, header buttons and scroll indicators. */
  setNativeColorScheme: (scheme: ColorSchemeName) => void;
  createBillingService: (apiClient: ApiClient) => BillingService;
  createPushService: (socket: AppSocket, i18n: I18n) => PushService;
}
