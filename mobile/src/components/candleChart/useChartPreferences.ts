import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ChartPreferences } from './chartPreferenceStore';

export function useChartPreferences() {
  const { chartPreferenceStore } = useRuntime();
  return {
    ...useStore(chartPreferenceStore),
    updatePreferences: (changes: Partial<ChartPreferences>) =>
      chartPreferenceStore.setState(changes),
  };
}
