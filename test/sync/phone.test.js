// What happens on the phone itself: sessions, restarts, upgrades, a full disk, a network that lies.
import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import { MIGRATIONS } from '../../mobile/src/db/database.js';
import { readDraft, readDrafts, writeDraft } from '../../mobile/src/db/drafts.js';
import { saveEdits } from '../../mobile/src/db/edits.js';
import { readClasses, readClassroom } from '../../mobile/src/db/reference.js';
import { STORED } from './formats/content.js';
import {
  assertConflicts,
  assertRejected,
  assertShown,
  changesSent,
  lesson,
  scenario,
  until,
} from './scene.js';

const mine = lesson('Revolução Farroupilha');
const draft = { classId: 'c1', form: 'rollCall', key: mine.key };
const statusOf = (phone) => phone.session.getState().status;

scenario('token expired offline', async ({ phone, school, serverClock, assertSynced }) => {
  phone.goOffline();
  serverClock.aheadMs = phone.clock.skewMs = 60 * 24 * 3_600_000;
  await phone.restart();
  assert.equal(statusOf(phone), 'signedIn');
  await phone.save(mine);

  assert.equal((await phone.goOnline()).problem, 'expired');
  assert.deepEqual(phone.clock.waits(), []);
  await assertShown(phone, mine, { syncState: 'pending' });
  assert.equal(school.record(mine), null);
  phone.network.loseRequest();
  assert.equal((await phone.sync()).problem, 'expired');

  const { store } = phone;
  await assert.rejects(phone.signIn('ana', 'errada'), { code: 'wrongPassword' });
  assert.equal((await phone.signIn()).problem, null);
  assert.equal(phone.store, store);
  await assertSynced(phone, mine);
});

scenario('another teacher signs in', { world: { classes: 2, lessons: 1 } }, async (scene) => {
  const { phone, school, assertSynced } = scene;
  await phone.save(mine);
  await writeDraft(phone.store, draft, { content: 'Rascunho' });

  await phone.signIn('bruno');
  assert.deepEqual(
    (await readClasses(phone.store)).map(({ id }) => id),
    ['c1'],
  );
  assert.equal(await phone.entry(mine), null);
  assert.deepEqual(await phone.entries('c2', 'lesson'), []);
  assert.deepEqual(
    [await phone.unsent(), await readDrafts(phone.store, { classId: 'c1' }), changesSent(phone)],
    [[], [], []],
  );
  await phone.session.signOut();

  await phone.signIn('ana');
  await assertSynced(phone, mine);
  assert.equal(school.applied[0].teacherId, 't1');
  assert.deepEqual(await readDraft(phone.store, draft), { content: 'Rascunho' });
});

scenario('sign-out during a sync', { world: { lessons: 2 } }, async ({ phone, stack, assertSynced }) => {
  const { store, engine, sqlite } = phone;
  const { students } = await readClassroom(store, 'c1');
  await phone.save(mine);
  const answer = phone.network.holdAnswer();
  engine.run('save');
  await answer.reached;
  await phone.session.signOut();
  answer.release();

  const { Authorization } = phone.network.requests[0].init.headers;
  const tryToken = () => fetch(`${stack.server.url}/sync/reference`, { headers: { Authorization } });
  await until(async () => (await tryToken()).status === 401);
  await assert.rejects(writeDraft(store, draft, {}), { code: 'signedOut' });
  for (const { name } of sqlite.raw.all("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    assert.deepEqual(sqlite.raw.all(`SELECT * FROM ${name}`), [], name);
  }
  for (const text of [students[0].name, mine.data.content])
    assert.ok(!readFileSync(phone.file).includes(text));
  assert.deepEqual(
    [
      statusOf(phone),
      await phone.device.vault.read(),
      phone.settings.size,
      phone.filesCleared,
      phone.clock.waits(),
    ],
    ['signedOut', null, 0, 1, []],
  );

  await phone.signIn();
  await assertSynced(phone, mine);
});

scenario('app upgraded with edits pending', async ({ phone, assertSynced, t }) => {
  const withNewField = lesson('Com tarefa', { fieldOfANewerApp: { pages: [12, 13] } });
  const [basedOn] = await phone.save(withNewField);
  t.after(() => MIGRATIONS.pop());
  await phone.restart(() => MIGRATIONS.push('ALTER TABLE edits ADD COLUMN added_later TEXT'));

  assert.equal(phone.sqlite.raw.get('PRAGMA user_version').user_version, MIGRATIONS.length);
  await assertSynced(phone, withNewField);
  await assertShown(phone, withNewField, { basedOn });
});

for (let format = 1; format <= MIGRATIONS.length; format += 1) {
  scenario(
    `a stored database of format ${format} opens and syncs`,
    { world: STORED.world },
    async (scene) => {
      const { phone, assertSynced } = scene;
      const schema = () => phone.sqlite.raw.all('SELECT name, sql FROM sqlite_schema ORDER BY name');
      const fresh = schema();
      await phone.restart(() =>
        copyFileSync(new URL(`formats/${format}.sqlite`, import.meta.url), phone.file),
      );

      assert.deepEqual(
        schema(),
        fresh,
        'A migration was changed after its format was stored: see docs/sync.md.',
      );
      await assertSynced(phone, ...STORED.pending);
      await assertRejected(phone, STORED.rejected, 'refused');
      await assertConflicts(phone, STORED.conflict);
      assert.deepEqual(await readDraft(phone.store, STORED.draft), STORED.draft.body);
    },
  );
}

scenario('disk full on save', async ({ phone, school, assertSynced }) => {
  const long = lesson('ã'.repeat(2000));
  const { raw } = phone.sqlite;
  const [basedOn] = await phone.save(mine);
  await writeDraft(phone.store, draft, { content: 'Rascunho' });
  const save = () => saveEdits(phone.store, [{ ...long, basedOn }], { dropDrafts: [draft] });
  raw.exec('VACUUM; PRAGMA max_page_count = 1');

  await assert.rejects(save(), /disk is full/);
  await assertShown(phone, mine, { syncState: 'pending', basedOn });
  assert.deepEqual(await readDraft(phone.store, draft), { content: 'Rascunho' });

  const pulled = lesson(long.data.content, { slot: 2 });
  school.officeEdit(pulled);
  assert.equal((await phone.sync()).problem, 'phone');
  assert.match(phone.crashes.pop().message, /disk is full/);

  raw.exec('PRAGMA max_page_count = 100000');
  await save();
  await phone.sync();
  await assertSynced(phone, long, pulled);
  await assertConflicts(phone);
});

scenario('Wi-Fi login page answers 200 with HTML', async ({ phone, school, assertSynced }) => {
  const portal = (status) => () => new Response('<html>Entre na rede da escola</html>', { status });
  const { lastSyncAt } = phone.engine.getState();
  await phone.save(mine);
  for (const status of [200, 401, 511]) {
    const end = phone.network.intercept(portal(status), { path: '*', times: Infinity });
    const state = await phone.sync();
    assert.deepEqual([state.problem, state.lastSyncAt], ['unreachable', lastSyncAt]);
    await assert.rejects(phone.signIn(), { code: 'unreachable' });
    await assertShown(phone, mine, { syncState: 'pending' });
    end();
  }
  assert.equal(school.record(mine), null);

  school.updateRows('classes', { id: 'c1' }, { name: 'Turma 101 A' });
  phone.network.intercept(portal(200), { path: '/sync/reference' });
  assert.equal((await phone.sync()).problem, 'unreachable');
  assert.equal((await readClassroom(phone.store, 'c1')).name, 'Turma 101');
  await phone.sync();
  assert.equal((await readClassroom(phone.store, 'c1')).name, 'Turma 101 A');
  await assertSynced(phone, mine);
});

scenario('restart with the server unreachable', async ({ phone, stack, assertSynced }) => {
  const { lastSyncAt } = phone.engine.getState();
  await stack.server.close();
  await phone.save(mine);
  await phone.restart();

  assert.equal(phone.session.getState().teacher.name, 'Ana Fagundes');
  const offline = {
    running: false,
    online: true,
    ready: true,
    progress: null,
    problem: 'unreachable',
    lastSyncAt,
  };
  assert.deepEqual(phone.engine.getState(), offline);
  assert.equal((await readClasses(phone.store)).length, 1);
  await assertShown(phone, mine, { syncState: 'pending' });

  await stack.restartServer();
  phone.clock.advance(2000);
  await phone.idle();
  await assertSynced(phone, mine);
});
