// Stops a runaway client. Counted in each instance's memory, so that it costs a sync no database work.
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ThrottledError } from '../errors.js';

const WINDOW_SECONDS = 10;
const REQUESTS_PER_WINDOW = 5_000;
/** A sign-in needs no token and calls the school system, so it counts as this many requests. */
const SIGN_IN_COST = 10;

/** An IPv6 subscriber holds a whole /64, and could otherwise take a new address for every guess. */
export function addressOf(request) {
  if (!ipaddr.isValid(request.ip)) return 'unknown';
  const address = ipaddr.process(request.ip);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':');
}

export function createRateLimits(points = REQUESTS_PER_WINDOW) {
  const limiter = new RateLimiterMemory({ points, duration: WINDOW_SECONDS });
  const limitBy = (keyOf, cost) => (request, _response, next) =>
    limiter.consume(keyOf(request), cost).then(
      () => next(),
      (refusal) => next(new ThrottledError(refusal.msBeforeNext)),
    );
  return {
    perSession: limitBy((request) => request.session.tokenHash, 1),
    perAddress: limitBy(addressOf, SIGN_IN_COST),
  };
}
