import fs from 'node:fs';
import { startTestCompany } from '../server/testing/testCompany.js';

const { nobody, stop } = await startTestCompany();
const { paths, ...rest } = (await nobody.get('/openapi.json')).body;
await stop();

// One line for each address keeps the file short and its changes readable.
const lines = Object.entries(paths).map(
  ([path, methods]) => `${JSON.stringify(path)}:${JSON.stringify(methods)}`,
);
fs.writeFileSync(
  'docs/openapi.json',
  `${JSON.stringify(rest).slice(0, -1)},"paths":{\n${lines.join(',\n')}\n}}\n`,
);
