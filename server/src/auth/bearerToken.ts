import type { FastifyRequest } from 'fastify';

export function findBearerToken(request: Pick<FastifyRequest, 'headers'>): string | undefined {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
}
