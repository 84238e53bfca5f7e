#!/usr/bin/env node
import { readSettings } from '../host/settings.js';
import { StartError } from '../system/startError.js';
import { VERSION } from '../system/version.js';
import { Refusal } from '../http/refusal.js';

// Each is loaded when called, so that the small commands do not wait for the face engine.
const COMMANDS = {
  serve: {
    does: 'Serve the API and the web app over TLS',
    load: async () => (await import('./serve.js')).serve,
  },
  demo: {
    does: 'Serve a sample company, in a data folder of its own',
    load: async () => (await import('./demo.js')).demo,
  },
  admin: {
    takes: 'EMAIL',
    does: 'Create or recover an HR administrator, and print a one-time code',
    load: async () => (await import('./admin.js')).admin,
  },
  backup: {
    takes: 'DIR',
    does: 'Copy the database and files to a new folder and check them, also while serving',
    load: async () => (await import('./backup.js')).backup,
  },
  restore: {
    takes: 'DIR',
    does: 'Copy a backup into the empty data folder and database that the settings name',
    load: async () => (await import('./backup.js')).restore,
  },
  'move-to-postgres': {
    does: 'Move the company from SQLite to the empty database at HRIS_DATABASE_URL',
    load: async () => (await import('./moveToPostgres.js')).moveToPostgres,
  },
};

const USAGE = [
  'Usage: hris COMMAND',
  '',
  ...Object.entries(COMMANDS).map(
    ([name, { takes = '', does }]) => `  ${`${name} ${takes}`.padEnd(18)}${does}`,
  ),
  '',
  'Settings are environment variables, such as HRIS_DATA_DIR and HRIS_PORT: see docs/running.md.',
].join('\n');

async function run([name, ...given]) {
  if (['help', '--help', '-h'].includes(name) || given.includes('--help')) return console.log(USAGE);
  if (name === '--version') return console.log(VERSION);
  const command = Object.hasOwn(COMMANDS, name) && COMMANDS[name];
  if (!command || given.length !== (command.takes ? 1 : 0)) throw new StartError(USAGE);

  // Some libraries require() ES modules, which these releases of Node were the first to allow.
  if (!process.features.require_module) {
    throw new StartError(
      `This is Node ${process.versions.node}. The server needs Node 20.19 or a later 20, or 22.12 or newer.`,
    );
  }
  // Whatever the program writes is private to its user.
  process.umask(0o077);
  const perform = await command.load();
  await perform(readSettings(process.env), ...given);
}

try {
  await run(process.argv.slice(2));
} catch (error) {
  if (error.code === 'EADDRINUSE')
    console.error(`Port ${error.port} is in use. Choose another with HRIS_PORT.`);
  else
    console.error(
      error instanceof StartError || error instanceof Refusal || error.syscall ? error.message : error,
    );
  process.exit(1);
}
