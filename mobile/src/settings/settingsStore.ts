import { z } from 'zod';
import { loadPersistentStore } from '../storage/persistentStore';

export const settingsSchema = z.object({
  language: z.enum(['system', 'zh-TW', 'en']),
  theme: z.enum(['dark', 'light', 'system']),
  upColor: z.enum(['red', 'green']),
});
export type Settings = z.infer<typeof settingsSchema>;

export function loadSettingsStore(onWriteError: () => void) {
  return loadPersistentStore<Settings>(
    { key: 'hongpan.settings', schema: settingsSchema, migrations: [] },
    { language: 'system', theme: 'dark', upColor: 'red' },
    onWriteError,
  );
}
