import { secureTokenStore } from '@hongpan/mobile/src/auth/tokenStore';
import { SystemDateInput } from '@hongpan/mobile/src/components/SystemDateInput';
import { systemFileService } from '@hongpan/mobile/src/files/fileService';
import { SystemWebView } from '@hongpan/mobile/src/screens/news/SystemWebView';
import type { AppServices } from '@hongpan/mobile/src/services/appServices';
import Constants from 'expo-constants';
import { Appearance, Platform } from 'react-native';
import { browserTokenStore } from './accounts/browserTokenStore';
import {
  createBillingSandbox,
  createFakeBillingService,
  type BillingSandbox,
} from './accounts/fakeBillingService';
import {
  createFakePushService,
  createPushSandbox,
  type PushSandbox,
} from './alerts/fakePushService';
import { BrowserDateInput } from './BrowserDateInput';
import { browserFileService } from './browserFileService';
import { BrowserWebView } from './BrowserWebView';

declare global {
  /** Set by the end-to-end tests, whose server listens on a free port. */
  var HONGPAN_API_URL: string | undefined;
}

/** The API runs on the machine that serves the bundle. On a phone, `localhost` is the phone. */
export function findDevApiUrl(): string {
  if (globalThis.HONGPAN_API_URL) return globalThis.HONGPAN_API_URL;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

/** The app's services, with the controls of their stand-ins. */
export interface DevServices extends AppServices {
  billingSandbox: BillingSandbox;
  pushSandbox: PushSandbox;
}

export function createDevServices(apiUrl: string): DevServices {
  const isBrowser = Platform.OS === 'web';
  const billingSandbox = createBillingSandbox();
  const pushSandbox = createPushSandbox();
  return {
    apiUrl,
    tokenStore: isBrowser ? browserTokenStore : secureTokenStore,
    fileService: isBrowser ? browserFileService : systemFileService,
    DateInput: isBrowser ? BrowserDateInput : SystemDateInput,
    WebView: isBrowser ? BrowserWebView : SystemWebView,
    setNativeColorScheme: isBrowser ? () => undefined : Appearance.setColorScheme,
    createBillingService: (apiClient) => createFakeBillingService(apiClient, billingSandbox),
    billingSandbox,
    createPushService: (socket) => createFakePushService(socket, pushSandbox),
    pushSandbox,
  };
}
