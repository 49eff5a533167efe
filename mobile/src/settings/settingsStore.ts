import { NO_DISCOUNT } from '@hongpan/core/portfolio/tradingCosts';
import { z } from 'zod';
import { loadPersistentStore } from '../storage/persistentStore';

export const settingsSchema = z.object({
  language: z.enum(['system', 'zh-TW', 'en']),
  theme: z.enum(['dark', 'light', 'system']),
  upColor: z.enum(['red', 'green']),
  /** The fraction of the full broker fee that the user pays. */
  brokerDiscount: z.number().default(NO_DISCOUNT),
});
export type Settings = z.infer<typeof settingsSchema>;

export function loadSettingsStore(onWriteError: () => void) {
  return loadPersistentStore<Settings>(
    { key: 'hongpan.settings', schema: settingsSchema, migrations: [] },
    { language: 'system', theme: 'dark', upColor: 'red', brokerDiscount: NO_DISCOUNT },
    onWriteError,
  );
}
