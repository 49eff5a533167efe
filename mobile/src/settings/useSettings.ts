import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import type { Settings } from './settingsStore';

export function useSettings() {
  const { settingsStore } = useRuntime();
  return {
    settings: useStore(settingsStore),
    updateSettings: (changes: Partial<Settings>) => settingsStore.setState(changes),
  };
}
