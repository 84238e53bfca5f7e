import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLog } from '../host/log.js';
import { createMailer } from '../host/mailer.js';
import { createApiClient, injectInto, refusalOf } from '../testing/apiClient.js';
import { mailboxFor } from '../testing/mailbox.js';
import { deviceFor } from '../testing/operating.js';
import { companyFor, NO_RATE_LIMITS } from '../testing/testCompany.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const password = 'kopi susu pagi';

async function accountFor(t, options) {
  const company = await companyFor(t, options);
  const { nobody, hr, app } = company;
  const worker = await company.hire();
  await worker.put('/me/password', { password });
  const { email } = worker;
  return {
    ...company,
    worker,
    login: (fields) => nobody.post('/auth/login', { email, password, ...fields }),
    verify: (code) => nobody.post('/auth/otp/verify', { email, code }),
    refresh: ({ refreshToken }) => nobody.post('/auth/refresh', { refreshToken }),
    issueCode: async () => (await hr.post(`/employees/${worker.id}/sign-in-code`)).body.code,
    as: ({ accessToken }) => createApiClient(injectInto(app), () => accessToken),
  };
}

async function mailingAccountFor(t) {
  const mailbox = await mailboxFor(t);
  const mailer = createMailer(
    { smtpUrl: mailbox.url, mailFrom: 'hr@company.example' },
    createLog({ write() {} }),
  );
  const account = await accountFor(t, { mailer });
  const request = () => account.nobody.post('/auth/otp/request', { email: account.worker.email });
  const mailedCode = async () => (await request()) && /code is (\d{6})\./.exec(mailbox.mails.at(-1).text)[1];
  return { ...account, mailbox, request, mailedCode };
}

test('a password signs in, whatever the case of the email, and no hash comes back', async (t) => {
  const { login, as, worker } = await accountFor(t);
  const { body, bytes } = await login({ email: ` ${worker.email.toUpperCase()} ` });
  assert.equal((await as(body).get('/me')).body.id, worker.id);
  assert.equal(bytes.includes('argon2'), false);
  assert.equal(refusalOf(await login({ password: 'teh manis sore' })), '401 wrong_password');
});

test('unknown and inactive accounts are told to contact HR, on any request', async (t) => {
  const { login, refresh, verify, issueCode, as, hr, worker } = await accountFor(t);
  const session = (await login()).body;
  const code = await issueCode();
  await hr.patch(`/employees/${worker.id}`, { active: false });
  const replies = [
    await login({ email: 'who@company.example' }),
    await login(),
    await verify(code),
    await refresh(session),
    await as(session).get('/me'),
  ];
  for (const { status, body } of replies) {
    assert.deepEqual(
      [status, body],
      [403, { code: 'account_inactive', message: 'Account not active, contact HR' }],
    );
  }
});

test('ten password tries lock one account for 15 minutes, even when sent at once', async (t) => {
  const { login, clock, hr, verify, issueCode } = await accountFor(t);
  const guesses = await Promise.all(Array.from({ length: 12 }, () => login({ password: 'a wrong guess' })));
  assert.deepEqual(guesses.map(({ status }) => status).sort(), [...Array(10).fill(401), 429, 429]);
  assert.equal((await login()).headers['retry-after'], '900');
  assert.equal((await login({ email: hr.email })).status, 401);
  assert.equal((await verify(await issueCode())).status, 200);
  clock.advance(15 * MINUTE_MS);
  assert.equal((await login()).status, 200);
});

test('an access token lasts 15 minutes and a refresh token 60 days; neither does the other’s job', async (t) => {
  const { login, refresh, as, clock } = await accountFor(t);
  const session = (await login()).body;
  assert.equal((await as({ accessToken: session.refreshToken }).get('/me')).status, 401);
  assert.equal((await refresh({ refreshToken: session.accessToken })).status, 401);
  clock.advance(15 * MINUTE_MS);
  assert.equal(refusalOf(await as(session).get('/me')), '401 invalid_token');

  clock.advance(59 * DAY_MS);
  const renewed = (await refresh(session)).body;
  assert.equal((await as(renewed).get('/me')).status, 200);
  clock.advance(60 * DAY_MS);
  assert.equal((await refresh(renewed)).status, 401);
});

test('putting the server’s clock back signs nobody out', async (t) => {
  const { login, refresh, as, clock } = await accountFor(t);
  const session = (await login()).body;
  clock.advance(-DAY_MS);
  assert.equal((await as((await refresh(session)).body).get('/me')).status, 200);
});

test('a flood from its own address does not stop a known device’s refresh', async (t) => {
  const { app, worker, nobody, refresh } = await accountFor(t, {
    rateLimits: { ...NO_RATE_LIMITS, general: 5 },
  });
  const device = deviceFor(injectInto(app));
  const { refreshToken } = (await device.post('/auth/login', { email: worker.email, password })).body;
  for (let count = 0; count < 5; count += 1) await nobody.get('/auth/options');
  const replies = [await refresh({ refreshToken }), await device.post('/auth/refresh', { refreshToken })];
  assert.deepEqual(replies.map(refusalOf), ['429 too_fast', '200']);
});

test('a lost refresh reply signs nobody out, and a superseded token is refused', async (t) => {
  const { login, refresh } = await accountFor(t);
  const first = (await login()).body;
  const [lost, second] = [await refresh(first), await refresh(first)];
  assert.deepEqual([lost.status, second.status, (await refresh(second.body)).status], [200, 200, 200]);
  assert.equal((await refresh(first)).status, 401);
});

test('signing out ends that session at once, and no other', async (t) => {
  const { login, refresh, as, nobody } = await accountFor(t);
  const [ended, kept] = [(await login()).body, (await login()).body];
  assert.equal((await nobody.post('/auth/logout', { refreshToken: ended.refreshToken })).status, 204);
  const replies = [await as(ended).get('/me'), await refresh(ended), await as(kept).get('/me')];
  assert.deepEqual(
    replies.map(({ status }) => status),
    [401, 401, 200],
  );
});

test('a password change needs the current one and ends the other sessions', async (t) => {
  const { login, as } = await accountFor(t);
  const [mine, other] = [as((await login()).body), as((await login()).body)];
  const chosen = { password: 'teh manis sore' };
  assert.equal(refusalOf(await mine.put('/me/password', chosen)), '401 wrong_password');
  const tooShort = await mine.put('/me/password', { password: 'teh', currentPassword: password });
  assert.deepEqual(tooShort.body.fields, { password: 'Use at least 8 characters' });

  await mine.put('/me/password', { ...chosen, currentPassword: password });
  const replies = [await mine.get('/me'), await other.get('/me'), await login(), await login(chosen)];
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 401, 401, 200],
  );
});

test('a session just opened by a code sets a forgotten password, once', async (t) => {
  const { verify, issueCode, as, clock, refresh } = await accountFor(t);
  const setPassword = async (session) => (await as(session).put('/me/password', { password })).status;
  const fresh = (await verify(await issueCode())).body;
  assert.deepEqual([await setPassword(fresh), await setPassword(fresh)], [200, 401]);

  const stale = (await verify(await issueCode())).body;
  clock.advance(15 * MINUTE_MS);
  assert.equal(await setPassword((await refresh(stale)).body), 401);
});

test('HR’s code works once, as people type it, ends other sessions and is audited', async (t) => {
  const { verify, issueCode, worker, hr } = await accountFor(t);
  const code = await issueCode();
  const tries = await Promise.all([
    verify(code.toLowerCase().replaceAll('-', ' ')),
    verify(code.toLowerCase()),
  ]);
  assert.deepEqual(tries.map(({ status }) => status).sort(), [200, 401]);
  assert.equal((await worker.get('/me')).status, 401);
  const { body, bytes } = await hr.get(`/audit?entityId=${worker.id}`);
  assert.deepEqual(
    body.items.map(({ action }) => action),
    ['code_used', 'code_issued', 'created'],
  );
  assert.equal(bytes.includes(code), false);
});

test('HR’s code lasts seven days, and outlives guesses and mailed codes', async (t) => {
  const { verify, issueCode, clock, request } = await mailingAccountFor(t);
  const code = await issueCode();
  await request();
  for (let guess = 0; guess < 20; guess += 1) await verify('WRONG');
  clock.advance(7 * DAY_MS - 1);
  assert.equal((await verify(code)).status, 200);

  const expired = await issueCode();
  clock.advance(7 * DAY_MS);
  assert.equal(refusalOf(await verify(expired)), '401 wrong_code');
});

test('a newer code from HR leaves the older one working, until either is used', async (t) => {
  const { verify, issueCode } = await accountFor(t);
  const [older, newer] = [await issueCode(), await issueCode()];
  assert.deepEqual([(await verify(older)).status, (await verify(newer)).status], [200, 401]);
});

test('HR cannot open another administrator’s account', async (t) => {
  const { hr, hire } = await companyFor(t);
  const other = await hire({ role: 'hr_admin' });
  assert.equal((await hr.post(`/employees/${other.id}/sign-in-code`)).status, 403);
  assert.equal((await hr.patch(`/employees/${other.id}`, { email: 'mine@company.example' })).status, 403);
});

test('a mailed code has five tries and ten minutes, and works once', async (t) => {
  const { verify, mailedCode, clock, mailbox, worker } = await mailingAccountFor(t);
  async function afterWrongTries(count) {
    const code = await mailedCode();
    for (let guess = 0; guess < count; guess += 1) await verify('not it');
    return [(await verify(code)).status, (await verify(code)).status];
  }
  assert.deepEqual(await afterWrongTries(4), [200, 401]);
  assert.deepEqual(await afterWrongTries(5), [401, 401]);
  assert.equal(mailbox.mails[0].to, worker.email);

  const code = await mailedCode();
  clock.advance(10 * MINUTE_MS);
  assert.equal((await verify(code)).status, 401);
});

test('five codes are mailed an hour, and a mail server that is down is reported', async (t) => {
  const { request, mailbox, clock } = await mailingAccountFor(t);
  for (let sent = 0; sent < 5; sent += 1) assert.equal((await request()).status, 204);
  assert.equal(refusalOf(await request()), '429 too_fast');
  clock.advance(60 * MINUTE_MS);
  await mailbox.stop();
  assert.equal(refusalOf(await request()), '503 mail_failed');
});

test('without mail, the person is sent to HR', async (t) => {
  const { nobody, hr } = await companyFor(t);
  assert.deepEqual((await nobody.get('/auth/options')).body, { mailedCodes: false });
  assert.equal(refusalOf(await nobody.post('/auth/otp/request', { email: hr.email })), '409 mail_not_set_up');
});
