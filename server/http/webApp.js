import fastifyStatic from '@fastify/static';

export const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // The QR reader is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    workerSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export async function serveWebApp(app, root) {
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    globIgnore: ['**/*.br'],
    setHeaders: (reply, file) =>
      reply.header('cache-control', HASHED_NAME.test(file) ? 'max-age=31536000, immutable' : 'no-cache'),
  });
}
