// Runs every suite, or those named: node scripts/runTests.js server app
import { spawnSync } from 'node:child_process';
import { filesUnder } from './filesUnder.js';

const { HRIS_TEST_DATABASE_URL, ...onSqlite } = process.env;

const nodeTests = (folders, ...flags) =>
  [
    'node --test --test-reporter=spec',
    ...flags,
    ...folders.flatMap((folder) => filesUnder(folder).filter((file) => file.endsWith('.test.js'))),
  ].join(' ');

const SUITES = {
  lint: { command: 'eslint --max-warnings 0 . && prettier --check .' },
  server: { command: nodeTests(['rules', 'server', 'scripts']) },
  postgres: {
    command: nodeTests(['server']),
    env: process.env,
    skip: !HRIS_TEST_DATABASE_URL && 'HRIS_TEST_DATABASE_URL is not set',
  },
  app: { command: 'npm test --workspace app' },
  native: { command: 'npm run check:native --workspace app' },
  e2e: { command: `node scripts/buildWeb.js && ${nodeTests(['e2e'], '--test-concurrency=2')}` },
  thorough: {
    command: nodeTests(['e2e/queue-simulation']),
    env: { ...process.env, HRIS_THOROUGH: '1' },
    onlyByName: true,
  },
};

function run(name) {
  if (!SUITES[name]) return `FAILED: the suites are ${Object.keys(SUITES).join(', ')}`;
  const { command, env = onSqlite, skip } = SUITES[name];
  if (skip) return `skipped: ${skip}`;
  console.log(`\n=== ${name} ===`);
  return spawnSync(command, { shell: true, stdio: 'inherit', env }).status === 0 ? 'passed' : 'FAILED';
}

const byDefault = Object.keys(SUITES).filter((name) => !SUITES[name].onlyByName);
const chosen = process.argv.length > 2 ? process.argv.slice(2) : byDefault;
const outcomes = chosen.map((name) => [name, run(name)]);
console.log(`\n${outcomes.map(([name, outcome]) => `${name.padEnd(10)}${outcome}`).join('\n')}`);
process.exitCode = outcomes.some(([, outcome]) => outcome.startsWith('FAILED')) ? 1 : 0;
