import Constants from 'expo-constants';
import { Appearance } from 'react-native';
import { z } from 'zod';
import { secureTokenStore } from '../auth/tokenStore';
import { createBillingService } from '../billing/createBillingService';
import { SystemDateInput } from '../components/SystemDateInput';
import { systemFileService } from '../files/fileService';
import { createSystemPushService } from '../push/createSystemPushService';
import { NotificationPresses } from '../push/notificationPresses';
import { SystemWebView } from '../screens/news/SystemWebView';
import type { AppServices } from './appServices';

export function createProductionServices(): AppServices {
  const notificationPresses = new NotificationPresses();
  return {
    apiUrl: z.url().parse(Constants.expoConfig?.extra?.apiUrl),
    tokenStore: secureTokenStore,
    fileService: systemFileService,
    DateInput: SystemDateInput,
    WebView: SystemWebView,
    setNativeColorScheme: Appearance.setColorScheme,
    createBillingService,
    createPushService: (socket, i18n) => createSystemPushService(socket, i18n, notificationPresses),
  };
}
