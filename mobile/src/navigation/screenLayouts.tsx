import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { StatusNotices } from '../components/quotes/StatusNotices';

export function renderPlainLayout({ children }: { children: ReactElement }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

/** The layout of every screen that shows market data. */
export function renderMarketDataLayout({ children }: { children: ReactElement }) {
  return (
    <ErrorBoundary>
      <StatusNotices />
      {children}
    </ErrorBoundary>
  );
}
