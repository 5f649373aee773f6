// The session when a part of the device fails.
import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import { readClasses } from '../../mobile/src/db/reference.js';
import { assertConflicts, assertShown, lesson, scenario } from './scene.js';

const mine = lesson('Fotossíntese');
const statusOf = (phone) => phone.session.getState().status;
const broken = () => Promise.reject(new Error('broken part'));
const takeCrashes = (phone) => phone.crashes.splice(0).map(({ message }) => message);

scenario(
  'a vault that cannot be read leads to sign-in, with all records kept',
  async ({ phone, assertSynced, t }) => {
    await phone.save(mine);
    for (const read of [broken, async () => '{"token":"secret']) {
      t.mock.method(phone.device.vault, 'read', read, { times: 1 });
      await phone.restart();
      assert.equal(statusOf(phone), 'signedOut');
    }
    assert.deepEqual(takeCrashes(phone), ['broken part', 'The stored session is unreadable.']);
    await phone.signIn(' ana ');
    await assertSynced(phone, mine);
  },
);

scenario("a phone's old backup on a new phone asks her to sign in, and overwrites nothing", async (scene) => {
  const { phone, newPhone, assertSynced, writesTo } = scene;
  const [sent, outdated, latest] = [
    lesson('Frações'),
    lesson('Antes', { slot: 2 }),
    lesson('Depois', { slot: 2 }),
  ];
  const restored = await newPhone(null);
  await phone.save(sent, outdated);
  phone.goOffline();
  await phone.restart(() => restored.restart(() => copyFileSync(phone.file, restored.file)));
  await phone.save(latest);
  await phone.goOnline();

  assert.equal(restored.session.getState().status, 'signedOut');
  await restored.signIn();
  await assertSynced(restored, sent, latest);
  await assertConflicts(restored, [outdated, latest]);
  assert.deepEqual([writesTo(sent), writesTo(latest)], [[sent.data], [latest.data]]);
});

scenario('a vault that cannot be written opens no earlier session', async ({ phone, assertSynced, t }) => {
  t.mock.method(phone.device.vault, 'write', broken);
  await phone.signIn('bruno');
  await phone.save(mine);
  await phone.restart();
  assert.equal(statusOf(phone), 'signedOut');

  await phone.signIn('bruno');
  await assertSynced(phone, mine);
  assert.deepEqual(takeCrashes(phone), ['broken part', 'broken part']);
});

scenario('sign-out works offline, and holds if the vault cannot be cleared', async ({ phone, t }) => {
  t.mock.method(phone.device.vault, 'clear', broken);
  phone.goOffline();
  await phone.session.signOut();
  await phone.restart();
  assert.deepEqual(
    [statusOf(phone), phone.filesCleared, takeCrashes(phone)],
    ['signedOut', 1, ['broken part']],
  );
  await assert.rejects(phone.signIn(), { code: 'unreachable' });

  await phone.goOnline();
  assert.equal((await phone.signIn('carla')).ready, true);
  assert.deepEqual(await readClasses(phone.store), []);
});

scenario('a sign-out that cannot remove her data leaves her signed in', async ({ phone, t }) => {
  phone.goOffline();
  await phone.save(mine);
  t.mock.method(phone.sqlite, 'execute', broken, { times: 1 });
  await assert.rejects(phone.session.signOut(), /broken part/);
  assert.equal(statusOf(phone), 'signedIn');
  await assertShown(phone, mine, { syncState: 'pending' });
});

scenario('a database of a newer format is refused and left as it is', async ({ phone }) => {
  await phone.save(mine);
  phone.sqlite.raw.exec('PRAGMA user_version = 999');
  const before = readFileSync(phone.file);
  await phone.restart();

  assert.deepEqual([statusOf(phone), phone.session.getState().error.code], ['broken', 'newerFormat']);
  assert.ok(readFileSync(phone.file).equals(before));
  assert.equal(takeCrashes(phone).length, 1);
});
