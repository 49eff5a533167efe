import type { User } from '@hongpan/core/auth/authSchemas';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns null for a guest. */
export function useUser(): User | null {
  return useStore(useRuntime().sessionStore, (session) => session.user);
}
