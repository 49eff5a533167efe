import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';

export function registerReadinessRoutes({ http, pool }: ServerContext): void {
  // The server listens only after its caches are loaded, so only the database is left to check.
  http.get('/readyz', async () => {
    try {
      await pool.query('SELECT 1');
    } catch {
      throw new HttpError(503, 'not_ready', 'PostgreSQL is unreachable.');
    }
    return { status: 'ready' };
  });
}
