import type { WebViewProps } from '@hongpan/mobile/src/screens/news/SystemWebView';

/** The browser preview's web view. A publisher can forbid framing, which a phone does not need. */
export function BrowserWebView({ url, title, onProgress }: WebViewProps) {
  return (
    <iframe
      src={url}
      title={title}
      sandbox="allow-same-origin allow-scripts"
      allow="autoplay; fullscreen"
      onLoad={() => onProgress(1)}
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}
