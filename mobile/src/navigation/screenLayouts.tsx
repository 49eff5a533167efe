import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { StatusNotices } from '../components/quotes/StatusNotices';
import { PushBanner } from '../push/PushBanner';

/** The layout of a screen that draws its own header, and `PushBanner` under it. */
export function renderHeaderlessLayout({ children }: { children: ReactElement }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

export function renderPlainLayout({ children }: { children: ReactElement }) {
  return (
    <ErrorBoundary>
      <PushBanner />
      {children}
    </ErrorBoundary>
  );
}

/** The layout of every screen that shows market data. */
export function renderMarketDataLayout({ children }: { children: ReactElement }) {
  return (
    <ErrorBoundary>
      <PushBanner />
      <StatusNotices />
      {children}
    </ErrorBoundary>
  );
}
