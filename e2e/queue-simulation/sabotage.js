import { randomUUID } from 'node:crypto';

const posted = new Set();

const swapPost = (post) => ({
  tamper: (parts) => {
    const { client } = parts;
    const api = {
      get: client.api.get,
      post: (url, ...rest) =>
        url === '/attendance' ? post(client.api.post, url, ...rest) : client.api.post(url, ...rest),
    };
    return { ...parts, client: { ...client, api } };
  },
});

const swapStorage = (changes) => ({
  tamper: (parts) => ({ ...parts, storage: { ...parts.storage, ...changes(parts.storage) } }),
});

/** Mistakes that a queue could make, each with the broken promise by which the simulation must catch it. */
export const SABOTAGES = [
  {
    mistake: 'says "saved" before the entry is on disk',
    fault: 'lost',
    ...swapStorage(({ setItem, getAllKeys }) => ({
      async setItem(key, value) {
        if ((await getAllKeys()).includes(key)) return setItem(key, value);
        setImmediate(setItem, key, value);
      },
    })),
  },
  {
    mistake: 'takes any 200 for a verdict',
    fault: 'lost',
    ...swapPost(async (post, url, body, config) => {
      const reply = await post(url, body, config);
      return { data: { ...reply.data, id: body.id } };
    }),
  },
  {
    mistake: 'resends under a new id',
    fault: 'doubled',
    ...swapPost(async (post, url, body, config) => {
      const { data } = await post(
        url,
        { ...body, id: posted.has(body.id) ? randomUUID() : body.id },
        config,
      ).finally(() => posted.add(body.id));
      return { data: { ...data, id: data.id && body.id } };
    }),
  },
  {
    mistake: 'sends the newest entry first',
    fault: 'out of order',
    ...swapStorage(({ getItem }) => ({
      getItem: async (key) => (await getItem(key))?.replace(/"sequence":(\d+)/, '"sequence":-$1') ?? null,
    })),
  },
  {
    mistake: 'sends under whoever is signed in',
    fault: 'wrong person',
    tamper({ client, ...parts }) {
      const api = { get: (url) => client.api.get(url), post: (url, body) => client.api.post(url, body) };
      const [uploadFile, uploadFrames] = [
        (file) => client.uploadFile(file),
        (files) => client.uploadFrames(files),
      ];
      return { ...parts, client: { ...client, api, uploadFile, uploadFrames } };
    },
  },
  {
    mistake: 'keeps no receipts',
    fault: 'lost',
    ...swapStorage(({ setItem, removeItem }) => ({
      setItem: (key, value) => (value.includes('"state":"settled"') ? removeItem(key) : setItem(key, value)),
    })),
  },
  {
    mistake: 'trusts the keys of frames sent before a restore',
    fault: 'frame lost',
    ...swapPost((post, url, body, config) => post(url, { ...body, canUploadAgain: false }, config)),
  },
  {
    mistake: 'does not say when a post left',
    fault: 'wrong time',
    ...swapPost((post, url, body, config) => {
      const { serverTime, ...sent } = body.clock.sent;
      return post(url, { ...body, clock: { ...body.clock, sent } }, config);
    }),
  },
  {
    mistake: 'trusts a clock that can miss a sleep or a reboot',
    fault: 'wrong time',
    tamperClock: (read) => () => ({ ...read(), runId: undefined }),
  },
];
