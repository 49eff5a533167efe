import { use, useEffect, useState } from 'react';
import { I18nContext } from 'react-i18next';
import type { AppServices } from '../services/appServices';
import { createRuntime, type Runtime } from './createRuntime';
import { startRuntime } from './startRuntime';

/** Returns null while the device's data loads, and throws to the error boundary if that fails. */
export function useStartedRuntime(services: AppServices): Runtime | null {
  const { i18n } = use(I18nContext);
  const [result, setResult] = useState<Runtime | Error | null>(null);

  useEffect(() => {
    let isMounted = true;
    let stopRuntime: (() => void) | undefined;
    createRuntime(services, i18n)
      .then((runtime) => {
        if (!isMounted) return;
        stopRuntime = startRuntime(runtime);
        setResult(runtime);
      })
      .catch((cause: unknown) => setResult(new Error('The runtime failed to start', { cause })));

    return () => {
      isMounted = false;
      stopRuntime?.();
    };
  }, [services, i18n]);

  if (result instanceof Error) throw result;
  return result;
}
