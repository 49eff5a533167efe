import fastifyStatic from '@fastify/static';
import { fileURLToPath } from 'node:url';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import { newsParamsSchema } from './newsRoutes';
import { requireNewsItem } from './newsTables';
import { getSamplePagePath, renderSamplePage, SAMPLE_ASSET_PREFIX } from './samplePage';

const ASSET_DIRECTORY = fileURLToPath(new URL('../../sample-data/news/public', import.meta.url));

// The API's policy would block the page's style sheet and video.
const CONTENT_SECURITY_POLICY = "default-src 'self'; script-src 'none'";

/** Serves the pages that sample headlines open, with their style sheet and video. */
export async function registerSamplePageRoutes({ http, pool }: ServerContext): Promise<void> {
  await http.register(fastifyStatic, { root: ASSET_DIRECTORY, prefix: SAMPLE_ASSET_PREFIX });

  http.get(
    getSamplePagePath(':id'),
    { schema: { params: newsParamsSchema, hide: true } },
    async ({ params: { id } }, reply) => {
      const item = await requireNewsItem(pool, id);
      if (item.url !== getSamplePagePath(id)) {
        throw new HttpError(404, 'not_found', `News item ${id} is not a sample.`);
      }
      return reply
        .header('content-security-policy', CONTENT_SECURITY_POLICY)
        .type('text/html; charset=utf-8')
        .send(renderSamplePage(item));
    },
  );
}
