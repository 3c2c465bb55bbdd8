import rateLimit from '@fastify/rate-limit';

/** Where a request comes from. One home or phone has a whole IPv6 /64 to choose addresses from. */
export const networkOf = (request) => rateLimit.normalizeIP(request.ip, 64);
