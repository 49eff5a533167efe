import { getTimeZone } from '@hongpan/core/markets/tradingHours';
import type { NewsItem } from '@hongpan/core/news/newsSchemas';
import escapeHtml from 'escape-html';
import { DateTime } from 'luxon';

// Paths have no host, so they work at whichever address a phone reaches the server.

export const SAMPLE_ASSET_PREFIX = '/news/sample-assets/';

export function getSamplePagePath(id: string): string {
  return `/news/samples/${id}`;
}

const VIDEO_ELEMENT = `<video src="${SAMPLE_ASSET_PREFIX}video.mp4" poster="${SAMPLE_ASSET_PREFIX}poster.png"
  controls playsinline autoplay muted></video>`;

export function renderSamplePage({ title, source, published_at, video }: NewsItem): string {
  const time = DateTime.fromISO(published_at, { zone: getTimeZone('TWSE') });
  return `<!doctype html>
<html lang="zh-Hant-TW">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<link rel="stylesheet" href="${SAMPLE_ASSET_PREFIX}article.css">
<header>
  <h1>${escapeHtml(title)}</h1>
  <p>${escapeHtml(source)} · ${time.toFormat('yyyy/MM/dd HH:mm')}（台北時間）</p>
</header>
${video ? VIDEO_ELEMENT : ''}
<p>這是紅盤的範例新聞。標題由範例數據自動產生，不是真實報導，也不構成投資建議。</p>
<p lang="en">This is a Hongpan sample. Its headline was generated from sample figures. It reports no
real event and is not investment advice.</p>
</html>`;
}
