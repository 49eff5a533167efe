import Constants from 'expo-constants';
import { z } from 'zod';
import { secureTokenStore } from '../auth/tokenStore';
import { createBillingService } from '../billing/createBillingService';
import { SystemDateInput } from '../components/SystemDateInput';
import { systemFileService } from '../files/fileService';
import { createSystemPushService } from '../push/createSystemPushService';
import { NotificationPresses } from '../push/notificationPresses';
import { SystemWebView } from '../screens/news/SystemWebView';
import type { AppServices } from './appServices';

const apiUrlSchema = z
  .url({ protocol: /^https$/, error: 'Set HONGPAN_API_URL to an https:// address and rebuild.' })
  .transform((url) => new URL(url).origin);

export function createProductionServices(): AppServices {
  const notificationPresses = new NotificationPresses();
  return {
    apiUrl: apiUrlSchema.parse(Constants.expoConfig?.extra?.apiUrl),
    tokenStore: secureTokenStore,
    fileService: systemFileService,
    DateInput: SystemDateInput,
    WebView: SystemWebView,
    createBillingService,
    createPushService: (socket, i18n) => createSystemPushService(socket, i18n, notificationPresses),
  };
}
