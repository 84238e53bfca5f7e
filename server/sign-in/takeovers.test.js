import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess, refusalOf } from '../testing/apiClient.js';
import { mailboxFor } from '../testing/mailbox.js';
import { deviceFor } from '../testing/operating.js';
import {
  runHris,
  serverFor,
  setUpCompany,
  signInAsAdministrator,
  signInWithCode,
} from '../testing/serverProcess.js';

const password = 'kopi susu pagi';

async function repeat(count, call) {
  const replies = [];
  while (replies.length < count) replies.push(refusalOf(await call()));
  return replies;
}

test('nobody keeps, takes or blocks another’s account', async (t) => {
  const mailbox = await mailboxFor(t);
  const { env, server } = await serverFor(t, {
    HRIS_SMTP_URL: mailbox.url,
    HRIS_MAIL_FROM: 'hr@company.example',
    HRIS_TRUST_PROXY: '127.0.0.1',
  });
  const { hr, hire } = await setUpCompany(server);
  const edit = (person, fields, actor = hr) => actor.patch(`/employees/${person.id}`, fields);
  const codeFor = async (person) => expectSuccess(await hr.post(`/employees/${person.id}/sign-in-code`)).code;
  const verify = (email, code, device = server.clientFor()) =>
    device.post('/auth/otp/verify', { email, code });
  /** The addresses are only claimed in a header, from a range kept for examples. */
  const deviceAt = (number) => deviceFor(server.send, { 'x-forwarded-for': `192.0.2.${number}` });

  await t.test('sessions from before a deactivation stay ended', async () => {
    const worker = await hire();
    for (const active of [false, true]) expectSuccess(await edit(worker, { active }));
    const replies = [
      await worker.get('/me'),
      await worker.post('/auth/refresh', { refreshToken: worker.refreshToken }),
    ];
    assert.deepEqual(replies.map(refusalOf), ['401 invalid_token', '401 invalid_token']);
  });

  await t.test('a change of email cancels HR’s code', async () => {
    const [worker, email] = [await hire(), 'renamed@company.example'];
    const code = await codeFor(worker);
    expectSuccess(await edit(worker, { email }));
    assert.equal(refusalOf(await verify(email, code)), '401 wrong_code');
  });

  await t.test('demoting a colleague opens neither their account nor one’s own cases', async () => {
    const colleague = await signInAsAdministrator(server, env, 'b@company.example');
    const [demote, promote] = ['employee', 'hr_admin'].map((role) => () => edit(colleague, { role }));
    const raiseOwnBalance = async () => refusalOf(await edit(hr, { leaveBalanceDays: 99 }));
    expectSuccess(await demote());
    assert.equal(await raiseOwnBalance(), '403 own_case');
    const code = await codeFor(colleague);
    expectSuccess(await promote());
    assert.equal(refusalOf(await verify(colleague.email, code)), '401 wrong_code');

    expectSuccess(await demote());
    const impostor = await signInWithCode(server, colleague.email, await codeFor(colleague));
    assert.equal(refusalOf(await promote()), '403 forbidden');
    await runHris(env, 'admin', colleague.email);
    assert.equal(refusalOf(await impostor.get('/me')), '401 invalid_token');

    expectSuccess(await demote());
    assert.equal(
      refusalOf(await edit(colleague, { email: 'mine@company.example', role: 'hr_admin' })),
      '403 forbidden',
    );
    await runHris(env, 'admin', hr.email);
    assert.equal(await raiseOwnBalance(), '200');
  });

  await t.test(
    'wrong passwords block their own address, then strangers, and never a known device',
    async () => {
      const { id, email, put } = await hire();
      expectSuccess(await put('/me/password', { password }));
      const logIn = (device, typed = password) => device.post('/auth/login', { email, password: typed });
      const [own, guesser] = [deviceAt(1), deviceAt(1)];
      expectSuccess(await logIn(own));
      // Being known to one account counts for nothing with another.
      const colleague = await hire();
      expectSuccess(await verify(colleague.email, await codeFor(colleague), guesser));

      assert.deepEqual(await repeat(11, () => logIn(guesser, 'a guess')), [
        ...Array(10).fill('401 wrong_password'),
        '429 too_fast',
      ]);
      assert.deepEqual([await logIn(own), await logIn(deviceAt(2)), await logIn(guesser)].map(refusalOf), [
        '200',
        '200',
        '429 too_fast',
      ]);

      for (const number of [3, 4, 5, 6]) await repeat(10, () => logIn(deviceAt(number), 'a guess'));
      assert.deepEqual([await logIn(own), await logIn(deviceAt(7))].map(refusalOf), ['200', '429 too_fast']);
      const audited = (await hr.get(`/audit?entityId=${id}`)).body.items.filter(
        ({ action }) => action === 'sign_in_limited',
      );
      assert.deepEqual(
        audited.map(({ after }) => after),
        [{ tried: 'password', from: '192.0.2.1' }],
      );
    },
  );

  await t.test('strangers’ requests and guesses neither stop nor spoil a mailed code', async () => {
    const worker = await hire();
    const { email } = worker;
    const ask = (device) => device.post('/auth/otp/request', { email });
    const mailedTo = async (device) => {
      expectSuccess(await ask(device));
      return /code is (\d{6})/.exec(mailbox.mails.findLast(({ to }) => to === email).text)[1];
    };
    const own = deviceAt(1);
    const code = await mailedTo(own);
    assert.deepEqual(await repeat(6, () => ask(deviceAt(2))), [...Array(5).fill('204'), '429 too_fast']);
    await repeat(10, () => verify(email, 'a guess', deviceAt(2)));
    assert.deepEqual(
      [await verify(email, code, deviceAt(3)), await verify(email, code, own)].map(refusalOf),
      ['401 wrong_code', '200'],
    );

    await repeat(5, () => ask(deviceAt(3)));
    assert.equal(refusalOf(await ask(deviceAt(4))), '429 too_fast');
    assert.equal(refusalOf(await verify(email, await mailedTo(own), deviceAt(4))), '200');
  });
});
