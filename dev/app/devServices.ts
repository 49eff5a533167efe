import type { AppServices } from '@hongpan/mobile/src/services/appServices';
import Constants from 'expo-constants';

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

export function createDevServices(apiUrl: string): AppServices {
  return { apiUrl };
}
