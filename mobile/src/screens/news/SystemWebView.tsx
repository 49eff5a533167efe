import { resolveWebUrl } from '@hongpan/core/news/webUrls';
import { useState } from 'react';
import { WebView } from 'react-native-webview';

export interface WebViewProps {
  /** An absolute http or https URL. */
  url: string;
  /** Read by screen readers. */
  title: string;
  /** Receives the loaded fraction of the page, from 0 to 1. */
  onProgress: (fraction: number) => void;
  onError: () => void;
}

// iOS also asks before it loads a frame, and embedded video players start from these.
const INLINE_FRAME_URLS = ['about:blank', 'about:srcdoc'];

const isWebUrl = (url: string) => resolveWebUrl(url) !== null;

/** Shows a page in the system's web view, and follows only its http and https links. */
export function SystemWebView({ url, title, onProgress, onError }: WebViewProps) {
  const [uri, setUri] = useState(url);

  return (
    <WebView
      source={{ uri }}
      accessibilityLabel={title}
      // The library passes a URL outside this list to other apps, so the list must match every URL.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        isWebUrl(request.url) || INLINE_FRAME_URLS.includes(request.url)
      }
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (isWebUrl(targetUrl)) setUri(targetUrl);
      }}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
    />
  );
}
