/**
 * A row: the `audience` that is let in, and `prepare(world)`, which gives the request as
 * `{ ...path parameters, query?, body? }`, or the socket frame. It runs before every attempt.
 *
 * - `refusal`: the status for those left out, where that is not 403.
 * - `alsoFine`: a status other than 2xx that those let in may get.
 * - `conflicts`: roles that are let in, and meet a 409.
 * - `spends`: it changes who the cast are, so it gets a world of its own.
 */
export const row = (audience, prepare = () => ({}), options) => ({ audience, prepare, ...options });

/** A request about the group. `rest` is its body and query, or a function of the world for them. */
export const ofGroup = (rest) => async (world) => ({
  id: world.groupId,
  ...(typeof rest === 'function' ? await rest(world) : rest),
});

/** A request about the world's shared event, listing or the like, which it leaves in place. */
export const of = (thing, rest) => (world) => ({ id: world[thing].id, ...rest });

/** A request that uses a thing up, so that each attempt needs a new one. */
export const ofNew = (thing, rest) => async (world) => ({
  id: (await world.make[thing]()).id,
  ...rest,
});

/** Prepares a route's row in the world, and resolves to `{ verb, url, body }`. */
export async function requestOf(world, route, { prepare }) {
  const { query, body, ...params } = await prepare(world);
  const [method, template] = route.split(' ');
  const path = template.replace(/{(\w+)}/g, (_, name) => params[name]);
  const url = query ? `${path}?${new URLSearchParams(query)}` : path;
  return { verb: method.toLowerCase(), url, body };
}
