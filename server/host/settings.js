import net from 'node:net';
import path from 'node:path';
import { isTimeZone } from '../../rules/localTime.js';
import { StartError } from '../system/startError.js';

const listed = (text) => text.split(',').map((item) => item.trim());

function isNetwork(text) {
  const [, address = '', bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  return bits > 0 && bits <= { 4: 32, 6: 128 }[net.isIP(address)];
}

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
  const proxies = read(
    'HRIS_TRUST_PROXY',
    (list) => listed(list).every(isNetwork),
    'the proxies’ addresses, such as 127.0.0.1,10.0.0.0/24',
  );
  return {
    dataDir: path.resolve(read('HRIS_DATA_DIR') ?? 'data'),
    host: read('HRIS_HOST') ?? '127.0.0.1',
    port: Number(read('HRIS_PORT', (port) => /^\d+$/.test(port) && port < 65536, 'a port number') ?? 8443),
    timeZone: read('HRIS_TIME_ZONE', isTimeZone, 'a time zone such as Asia/Jakarta'),
    databaseUrl: read('HRIS_DATABASE_URL', matching(/^postgres(ql)?:\/\//), 'a postgres:// address'),
    trustProxy: proxies ? listed(proxies) : false,
    tlsCert: read('HRIS_TLS_CERT'),
    tlsKey: read('HRIS_TLS_KEY'),
    smtpUrl: read('HRIS_SMTP_URL', matching(/^smtps?:\/\//), 'an smtp:// or smtps:// address'),
    mailFrom: read('HRIS_MAIL_FROM'),
    allowBrowserClocking:
      read('HRIS_ALLOW_BROWSER_CLOCKING', matching(/^(true|false)$/), 'true or false') === 'true',
  };
}
