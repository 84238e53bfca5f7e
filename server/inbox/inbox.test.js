import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS } from '../../rules/localTime.js';
import { createMailer } from '../host/mailer.js';
import { mailboxFor } from '../testing/mailbox.js';
import { headOfficeFor } from '../testing/punching.js';
import { companyFor } from '../testing/testCompany.js';
import { mailWhatIsDue } from './mailRounds.js';
import { tell } from './tell.js';

const news = (reader, title) => ({ to: reader.id, about: 'slip', title });
const titlesOf = async (reader) => (await reader.get('/inbox')).body.items.map(({ title }) => title);
const unreadOf = async (reader) => (await reader.get('/inbox/unread')).body.unread;

/** A company whose mail goes out only at `round()`, which gives the subjects that were tried. */
async function postOfficeFor(t) {
  const company = await companyFor(t);
  const { parts, clock } = company;
  async function round({ accepted = true, servers = 1 } = {}) {
    const tried = [];
    const mailer = { send: async ({ subject }) => tried.push(subject) && accepted };
    await Promise.all(Array.from({ length: servers }, () => mailWhatIsDue({ ...parts, mailer })));
    return tried;
  }
  return { ...company, round, send: (...messages) => tell(parts.db, clock.now(), ...messages) };
}

test('each reads their own messages, newest first, and marks only their own', async (t) => {
  const { hire, send } = await postOfficeFor(t);
  const [ayu, budi] = [await hire(), await hire()];
  await send([news(ayu, 'First'), news(budi, 'Other'), news(ayu, 'Second')], news(ayu, 'Third'));
  assert.deepEqual([await titlesOf(ayu), await unreadOf(ayu)], [['Third', 'Second', 'First'], 3]);

  const [newest] = (await ayu.get('/inbox')).body.items;
  await budi.post('/inbox/read', { ids: [newest.id] });
  assert.equal(await unreadOf(ayu), 3);
  assert.deepEqual((await ayu.post('/inbox/read', { ids: [newest.id] })).body, { unread: 2 });
  assert.deepEqual((await ayu.post('/inbox/read', {})).body, { unread: 0 });
  assert.equal(await unreadOf(budi), 1);
});

test('a change that fails tells nobody', async (t) => {
  const { parts, hr, round } = await postOfficeFor(t);
  const failing = parts.db.transaction().execute(async (trx) => {
    await tell(trx, parts.clock.now(), news(hr, 'Never happened'));
    throw new Error('refused');
  });
  await assert.rejects(failing, /refused/);
  assert.deepEqual([await titlesOf(hr), await round()], [[], []]);
});

test('each message is mailed once, by one of two servers, and not to someone who has left', async (t) => {
  const { hr, hire, send, round, clock } = await postOfficeFor(t);
  const leaver = await hire();
  await hr.patch(`/employees/${leaver.id}`, { active: false });
  const titles = [...'abcdefghij'];
  await send(news(leaver, 'Too late'), ...titles.map((title) => news(hr, title)));
  assert.deepEqual((await round({ servers: 2 })).sort(), titles);
  clock.advance(DAY_MS / 2);
  assert.deepEqual(await round(), []);
});

test('refused mail is tried again at doubling waits, for a day at most', async (t) => {
  const { hr, send, round, clock } = await postOfficeFor(t);
  await send(news(hr, 'News'));
  const triedAt = [];
  for (let minute = 0; minute < 3 * 24 * 60; minute += minute < 64 ? 1 : 64) {
    if ((await round({ accepted: false })).length) triedAt.push(minute);
    clock.advance((minute < 64 ? 1 : 64) * 60_000);
  }
  assert.deepEqual(triedAt, [0, 1, 2, 4, 8, 16, 32, 64, 128, 256, 512, 1024]);
});

test('a company that sets up mail later is not sent old news', async (t) => {
  const { hr, send, round, clock } = await postOfficeFor(t);
  await send(news(hr, 'Old'));
  clock.advance(DAY_MS);
  await send(news(hr, 'New'));
  assert.deepEqual(await round(), ['New']);
});

test('a decision reaches a real mail server', { timeout: 60_000 }, async (t) => {
  const mailbox = await mailboxFor(t);
  const mailer = createMailer({ smtpUrl: mailbox.url, mailFrom: 'hr@company.example' }, console);
  const { worker } = await headOfficeFor(t, { mailer });
  while (!mailbox.mails.length) await pause(50, null, { signal: t.signal });
  assert.equal(mailbox.mails[0].to, worker.email);
  assert.match(mailbox.mails[0].text, /^Subject: Your face is approved/m);
});

test(
  'a mail server that never answers holds up neither a decision nor the server’s stop',
  { timeout: 60_000 },
  async (t) => {
    let tried = false;
    const mailer = { send: () => new Promise(() => (tried = true)) };
    const { worker, enrol } = await headOfficeFor(t, { mailer });
    while (!tried) await pause(50, null, { signal: t.signal });
    await enrol(worker);
    assert.equal(await unreadOf(worker), 2);
  },
);
