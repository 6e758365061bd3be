import type { FastifyInstance, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

import { ApiError } from './api-error';

const MAX_TRACKED_ADDRESSES = 100_000;
const IPV6_NETWORK_PART_COUNT = 4;

/** The counts are in this instance's memory, so that no address is ever stored. */
export function limitEachAddress(scope: FastifyInstance, max: number, timeWindow: string): void {
  const options = { max, timeWindow, keyGenerator: getAddressKey, cache: MAX_TRACKED_ADDRESSES };
  // The plugin's own hooks apply only one limit to a request; createRateLimit allows several.
  const countRequest = scope.createRateLimit(options);
  scope.addHook('onRequest', async (request, reply) => {
    const result = await countRequest(request);
    if (result.isAllowed || !result.isExceeded) return;
    void reply.header('retry-after', result.ttlInSeconds);
    throw new ApiError('busy', `an address can make at most ${max} requests in ${timeWindow}`);
  });
}

/** Behind a proxy that is not trusted, every user shares the limits of the proxy's address. */
export function warnOnceOfUntrustedProxy(scope: FastifyInstance): void {
  let hasWarned = false;
  scope.addHook('onRequest', ({ headers, ip, socket }, _reply, done) => {
    if (!hasWarned && headers['x-forwarded-for'] && ip === socket.remoteAddress) {
      hasWarned = true;
      scope.log.warn('ignored X-Forwarded-For from an address that is not in TRUSTED_PROXIES');
    }
    done();
  });
}

/** An IPv6 client can use any address in its /64 network, so the network is the key. */
function getAddressKey(request: FastifyRequest): string {
  if (!ipaddr.isValid(request.ip)) return 'invalid';
  const address = ipaddr.process(request.ip);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':');
}
