import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/httpError';
import { resumeSession, type Session, type SessionContext } from './sessions';

type Guard = (request: FastifyRequest) => Promise<void>;

/** Hooks for a route's `onRequest` option. The handler then calls `getSession` or `findSession`. */
export interface Guards {
  /** Admits a request without a token. A token that is sent must be valid. */
  allowGuest: Guard;
  /** Answers 401 unless the request has a valid bearer token. */
  requireUser: Guard;
  /** As `requireUser`, and answers 403 `vip_required` unless the user is a VIP. */
  requireVip: Guard;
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

export function createGuards(context: SessionContext): Guards {
  const requireUser: Guard = async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token ? await resumeSession(context, token) : null;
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

  return { allowGuest, requireUser, requireVip };
}
