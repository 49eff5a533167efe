import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';

export function useShowToast() {
  return useStore(useRuntime().toastStore, (state) => state.showToast);
}
