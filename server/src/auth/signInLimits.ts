import { SIGN_IN_RESEND_INTERVAL_SECONDS } from '@hongpan/core/auth/authSchemas';
import { sumValues } from '@hongpan/core/numbers/sumValues';
import type { DateTime, DurationLike } from 'luxon';
import { HttpError } from '../http/httpError';

export interface CodeRequest {
  requested_at: string;
  failure_count: number;
}

/** No limit counts a request that is older than this. */
export const FAILURE_WINDOW = { days: 1 };

const MAX_REQUESTS_PER_HOUR = 5;
const MAX_FAILURES_PER_DAY = 15;

function listRecentRequests(requests: CodeRequest[], now: DateTime, window: DurationLike) {
  const startTime = now.minus(window).toMillis();
  return requests.filter((request) => Date.parse(request.requested_at) > startTime);
}

/** Throws a 429 HttpError if one address, with these earlier `requests`, may not request a code. */
export function checkRequestLimits(requests: CodeRequest[], now: DateTime): void {
  if (listRecentRequests(requests, now, { hours: 1 }).length >= MAX_REQUESTS_PER_HOUR) {
    const message = `An address can request ${MAX_REQUESTS_PER_HOUR} codes an hour.`;
    throw new HttpError(429, 'too_many_codes', message);
  }
  if (listRecentRequests(requests, now, { seconds: SIGN_IN_RESEND_INTERVAL_SECONDS }).length > 0) {
    const message = `An address can request one code every ${SIGN_IN_RESEND_INTERVAL_SECONDS} s.`;
    throw new HttpError(429, 'code_already_sent', message);
  }
}

/** Throws a 429 HttpError if one address has entered too many wrong codes across its `requests`. */
export function checkFailureLimit(requests: CodeRequest[], now: DateTime): void {
  const recentRequests = listRecentRequests(requests, now, FAILURE_WINDOW);
  const failureCount = sumValues(recentRequests.map((request) => request.failure_count));
  if (failureCount >= MAX_FAILURES_PER_DAY) {
    const message = `An address can enter ${MAX_FAILURES_PER_DAY} wrong codes a day.`;
    throw new HttpError(429, 'too_many_failures', message);
  }
}
