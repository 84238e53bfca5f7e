import fs from 'node:fs/promises';
import { made } from './sampleKit.js';

export { PASSWORD } from './sampleKit.js';

const SUBJECTS = new URL('routes/', import.meta.url);
const subjects = await Promise.all(
  (await fs.readdir(SUBJECTS)).map((file) => import(new URL(file, SUBJECTS))),
);
const routes = subjects.flatMap(({ SAMPLES }) => Object.entries(SAMPLES));

/** Each sample's name, with the kinds of caller who may send it. */
export const ACCESS = routes.map(([name, [allowed]]) => [name, allowed]);

/**
 * A good request for every route, about the records of `world.owner`. Each sample makes what it needs through
 * the API and gives `{id, query, body}`; `id` fills the route's parameter. Words after a route name a variant.
 * `world` is `{hr, owner, office, site, payload, uploadProof, now, month, faces}`, and `caller` is who will send it.
 */
export const ROUTE_SAMPLES = Object.fromEntries(routes.map(([name, [, sample]]) => [name, sample]));

/** A sample's `[method, url, body]`, ready for a client's `call`. */
export function requestFor(name, { id, query, body }) {
  const [method, route] = name.split(' ');
  const path = route.replace(/\{\w+\}/, () => encodeURIComponent(id));
  return [method, query ? `${path}?${new URLSearchParams(query)}` : path, body];
}

/** The routes that the server publishes and the samples leave out. */
export async function routesWithoutSample(client) {
  const { paths } = await made(client.get('/openapi.json'));
  const sampled = Object.keys(ROUTE_SAMPLES).map((name) => name.split(' ', 2).join(' '));
  return Object.entries(paths)
    .flatMap(([path, methods]) => Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`))
    .filter((route) => !sampled.includes(route));
}
