import {
  notificationPageSchema,
  notificationSettingsSchema,
  type NotificationSettings,
} from '@hongpan/core/alerts/notificationSchemas';
import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

const SETTINGS_REQUEST = {
  path: '/notifications/settings',
  replySchema: notificationSettingsSchema,
};

export function useNotifications() {
  return usePagedQuery({ path: '/notifications', replySchema: notificationPageSchema });
}

export function useNotificationSettings() {
  return useApiQuery(SETTINGS_REQUEST);
}

export function useUpdateNotificationSettings() {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (body: NotificationSettings) =>
      apiClient.sendRequest({ ...SETTINGS_REQUEST, method: 'PUT', body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [SETTINGS_REQUEST.path] }),
  });
}
