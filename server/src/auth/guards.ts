import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import { findBearerToken } from './bearerToken';
import { resumeSession, type Session } from './sessions';
import { VipTokenCache } from './vipTokenCache';

type Guard = (request: FastifyRequest) => Promise<void>;

/** Hooks for a route's `onRequest` option. The handler then calls `getSession` or `findSession`. */
export interface Guards {
  /** Admits a request without a token. A token that is sent must be valid. */
  allowGuest: Guard;
  /** Answers 401 unless the request has a valid bearer token. */
  requireUser: Guard;
  /** As `requireUser`, and answers 403 `vip_required` unless the user is a VIP. */
  requireVip: Guard;
  /** As `requireVip`, but mostly without a query. For a route that reads no session. */
  requireCachedVip: Guard;
}

const sessionsByRequest = new WeakMap<FastifyRequest, Session>();

function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'The bearer token is missing, revoked or expired.');
}

/** Returns the session that the route's guard found; undefined for a guest. */
export function findSession(request: FastifyRequest): Session | undefined {
  return sessionsByRequest.get(request);
}

/** Returns the session that the route's guard found. Throws a 401 HttpError for a guest. */
export function getSession(request: FastifyRequest): Session {
  const session = findSession(request);
  if (!session) throw createUnauthorizedError();
  return session;
}

function requireToken(request: FastifyRequest): string {
  const token = findBearerToken(request);
  if (!token) throw createUnauthorizedError();
  return token;
}

export function createGuards(context: Pick<ServerContext, 'pool' | 'clock' | 'listener'>): Guards {
  const vipTokens = new VipTokenCache(context);

  const requireUser: Guard = async (request) => {
    const session = await resumeSession(context, requireToken(request));
    if (!session) throw createUnauthorizedError();
    sessionsByRequest.set(request, session);
  };

  const allowGuest: Guard = async (request) => {
    if (request.headers.authorization) await requireUser(request);
  };

  const requireVip: Guard = async (request) => {
    await requireUser(request);
    if (getSession(request).user.tier !== 'vip') {
      throw new HttpError(403, 'vip_required', 'This route requires an active VIP subscription.');
    }
  };

  const requireCachedVip: Guard = async (request) => {
    await vipTokens.verifyToken(requireToken(request), async () => {
      await requireVip(request);
      return getSession(request).user;
    });
  };

  return { allowGuest, requireUser, requireVip, requireCachedVip };
}
