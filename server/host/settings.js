import path from 'node:path';
import { isTimeZone } from '../../rules/localTime.js';
import { StartError } from '../system/startError.js';

/** The program's settings from the environment, or a StartError that names the wrong one. */
export function readSettings(env) {
  function read(name, isValid = () => true, expected) {
    const value = env[name] || undefined;
    if (value !== undefined && !isValid(value)) throw new StartError(`${name} must be ${expected}.`);
    return value;
  }
  function readPair(first, second) {
    if (Boolean(env[first]) !== Boolean(env[second]))
      throw new StartError(`Set ${first} and ${second} together.`);
  }
  const matching = (pattern) => (value) => pattern.test(value);

  readPair('HRIS_TLS_CERT', 'HRIS_TLS_KEY');
  if (env.HRIS_SMTP_URL) readPair('HRIS_SMTP_URL', 'HRIS_MAIL_FROM');
  return {
    dataDir: path.resolve(read('HRIS_DATA_DIR') ?? 'data'),
    host: read('HRIS_HOST') ?? '127.0.0.1',
    port: Number(read('HRIS_PORT', (port) => /^\d+$/.test(port) && port < 65536, 'a port number') ?? 8443),
    timeZone: read('HRIS_TIME_ZONE', isTimeZone, 'a time zone such as Asia/Jakarta'),
    databaseUrl: read('HRIS_DATABASE_URL', matching(/^postgres(ql)?:\/\//), 'a postgres:// address'),
    tlsCert: read('HRIS_TLS_CERT'),
    tlsKey: read('HRIS_TLS_KEY'),
    smtpUrl: read('HRIS_SMTP_URL', matching(/^smtps?:\/\//), 'an smtp:// or smtps:// address'),
    mailFrom: read('HRIS_MAIL_FROM'),
    allowBrowserClocking:
      read('HRIS_ALLOW_BROWSER_CLOCKING', matching(/^(true|false)$/), 'true or false') === 'true',
  };
}
