import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { ReloadableCache } from './cacheReloader';
import { sendJson } from './sendJson';

// A chart takes about 30 kB.
const MAX_REPLY_COUNT = 500;

type BodyFactory = () => object | Promise<object>;

interface CacheEntry {
  version: number | object;
  json: Promise<Buffer>;
}

async function encodeBody(createBody: BodyFactory): Promise<Buffer> {
  return Buffer.from(JSON.stringify(await createBody()));
}

/** Shares a reply among the phones that request one URL, until the prices behind it change. */
export class ReplyCache implements ReloadableCache {
  private readonly entriesByUrl = new LRUCache<string, CacheEntry>({ max: MAX_REPLY_COUNT });

  reload(): Promise<void> {
    this.entriesByUrl.clear();
    return Promise.resolve();
  }

  /** Calls `createBody` unless the URL's last request had the same `version` and did not fail. */
  async sendReply(
    reply: FastifyReply,
    version: CacheEntry['version'],
    createBody: BodyFactory,
  ): Promise<void> {
    const { url } = reply.request;
    let entry = this.entriesByUrl.get(url);
    if (entry?.version !== version) {
      entry = { version, json: encodeBody(createBody) };
      entry.json.catch(() => this.entriesByUrl.delete(url));
      this.entriesByUrl.set(url, entry);
    }
    await sendJson(reply, await entry.json);
  }
}
