import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createLog } from './host/log.js';
import { formWithFile, injectInto } from './testing/apiClient.js';
import { PASSWORD, requestFor, ROUTE_SAMPLES } from './testing/routeSamples.js';
import { sampleWorldFor } from './testing/sampleWorld.js';

const RUNS = {
  seed: Number(process.env.HRIS_TEST_SEED ?? 2027),
  numRuns: Number(process.env.HRIS_TEST_RUNS ?? 30),
};

const awkwardText = fc.oneof(
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      '\ud800',
      '%',
      "' or 1=1 --",
      '__proto__',
      'constructor',
      '${path}',
      '../../x',
      '-1',
      '0',
      '1e999',
    ],
    ...[
      '2027-02-30',
      '0000-01-01',
      '1000-01-01',
      '9999-12-31',
      '2999-12-31',
      '2027-13',
      '24:00',
      '2999-12',
      '1000-01',
    ],
    ...[
      '2016-12-31T23:59:60Z',
      '1000-01-01T00:00:00+23:59',
      '2999-12-31T23:59:59-23:59',
      '2027-03-01T00:00:00+99:99',
    ],
    'x'.repeat(6000),
    '\uFDFA'.repeat(200),
  ),
  fc.string({ unit: 'binary' }),
);
const awkwardNumber = fc.oneof(
  fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53, 1e13, 1e308, -1e308, 5e-324),
  fc.double(),
);
const awkwardValue = fc.oneof(
  { weight: 4, arbitrary: awkwardText },
  { weight: 2, arbitrary: awkwardNumber },
  fc.constantFrom(null, undefined, true, [], {}, [null]),
  fc.jsonValue(),
);

/** The paths to everything in a body, and to every field that its schema offers. */
function pathsIn(value, schema, path = []) {
  const keys = new Set([
    ...Object.keys(schema?.properties ?? {}),
    ...(value && typeof value === 'object' ? Object.keys(value) : []),
  ]);
  return [
    path,
    ...[...keys].flatMap((key) =>
      pathsIn(value?.[key], schema?.properties?.[key] ?? schema?.items, [...path, key]),
    ),
  ];
}

function withValue(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
    [key]: withValue(whole?.[key], rest, value),
  });
}

/** A good sample with one part of its address, form or body replaced. */
function spoil(sample, operation, choice, value) {
  const text = (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();
  const { 'application/json': json, 'multipart/form-data': form } = operation.requestBody?.content ?? {};
  const ways = [
    (good) => ({ ...good, query: { ...good.query, [text]: text } }),
    ...(operation.parameters ?? []).map(
      ({ name, in: place }) =>
        (good) =>
          place === 'path' ? { ...good, id: text } : { ...good, query: { ...good.query, [name]: text } },
    ),
    ...(json ? pathsIn(sample.body, json.schema) : []).map((path) => (good) => ({
      ...good,
      body: withValue(good.body, path, value),
    })),
    ...Object.keys(form?.schema.properties ?? {}).map((name) => (good) => {
      good.body.set(name, name === 'file' ? formWithFile(text).get('file') : text);
      return good;
    }),
  ];
  return ways[choice % ways.length](sample);
}

function assertAnswered({ status, body }, faults) {
  assert.ok(status < 500, `${status}: ${faults.at(-1)}`);
  if (status >= 400) assert.deepEqual([typeof body.code, typeof body.message], ['string', 'string']);
}

test('malformed requests to every route get a clear refusal, never a 5xx', async (t) => {
  const faults = [];
  const world = await sampleWorldFor(t, { log: createLog({ write: (line) => faults.push(line) }) });
  const { paths } = (await world.nobody.get('/openapi.json')).body;
  // These would change the caller's password or the owner's standing, which later samples rely on, so they go last.
  const last = [
    'PATCH /calendar',
    'PATCH /sites/{id}',
    'PATCH /locations/{id}',
    'PATCH /employees/{id}',
    'PUT /me/password',
  ];
  const names = Object.keys(ROUTE_SAMPLES).sort((a, b) => last.indexOf(a) - last.indexOf(b));

  for (const name of names) {
    const [method, route] = name.split(' ');
    const operation = paths[route][method.toLowerCase()];
    const property = fc.asyncProperty(fc.noBias(fc.nat()), awkwardValue, async (choice, value) => {
      const sample = await ROUTE_SAMPLES[name](world, world.hr);
      assertAnswered(
        await world.hr.call(...requestFor(name, spoil(sample, operation, choice, value))),
        faults,
      );
    });
    const numRuns = operation.requestBody ? RUNS.numRuns : Math.ceil(RUNS.numRuns / 3);
    await t.test(name, () => fc.assert(property, { ...RUNS, numRuns, endOnFailure: true }));
  }
});

test('bodies that cannot be read get a clear refusal from every route', async (t) => {
  const { app, nobody, hr } = await sampleWorldFor(t);
  const { accessToken } = (await nobody.post('/auth/login', { email: hr.email, password: PASSWORD })).body;
  const opening = '--cut\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  const bodies = [
    ['application/json', '{"email":'],
    ['application/json', '{"__proto__":{"role":"hr_admin"}}'],
    ['application/json', `${'['.repeat(100_000)}${']'.repeat(100_000)}`],
    ['application/json', JSON.stringify({ note: 'x'.repeat(300_000) })],
    ['text/xml', '<a/>'],
    ['multipart/form-data', opening],
    ['multipart/form-data; boundary=cut', `${opening}half a file`],
    ['multipart/form-data; boundary=cut', '--cut\r\nnonsense'],
  ];
  for (const name of Object.keys(ROUTE_SAMPLES).filter((route) => !route.startsWith('GET'))) {
    const [method, url] = requestFor(name, { id: 'unknown' });
    for (const [type, payload] of bodies) {
      const headers = { 'content-type': type, authorization: `Bearer ${accessToken}` };
      const { status, bytes } = await injectInto(app)({ method, url, headers, payload });
      assert.ok(status < 500, `${name} with ${type}: ${status}`);
      if (status >= 400) assert.match(JSON.parse(bytes).message, /\w+ \w+/);
    }
  }
});
