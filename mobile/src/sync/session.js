// Who is signed in. The token is in the vault and her records are in the database, so losing the first never
// costs the second. Only the server says that a token has expired: the phone's clock may be wrong.
import { ApiError, createApi } from '../api.js';
import { prepareDatabase } from '../db/database.js';
import { createQueue } from '../db/queue.js';
import { admitTeacher, eraseDeleted, readSignedInTeacher, removeTeacher } from '../db/teachers.js';
import { systemClock } from './clock.js';
import { createObservable } from './observable.js';
import { lastSyncKey, openWorkspace } from './workspace.js';

const NOBODY = { error: null, teacher: null, store: null, sync: null };

export function createSession(device, { clock = systemClock } = {}) {
  const report = (error) => void device.crashes.report(error);
  const api = createApi({ serverUrl: device.serverUrl, fetch: device.fetch, clock });
  const state = createObservable({ status: 'starting', ...NOBODY }, report);
  const inTurn = createQueue();
  let connection = null;
  let database = null;
  let workspace = null;
  let token = null;

  /** For steps whose failure must not stop the rest. Having no signal is no fault, so it is not reported. */
  async function tryTo(step) {
    try {
      return await step();
    } catch (error) {
      if (!(error instanceof ApiError)) report(error);
      return null;
    }
  }

  async function readVault() {
    const text = await device.vault.read();
    try {
      return JSON.parse(text ?? 'null');
    } catch {
      // The parser's own message quotes the text, and with it the token.
      throw new Error('The stored session is unreadable.');
    }
  }

  async function enter(teacher) {
    workspace = await openWorkspace({ device, database, api, clock, report }, teacher.id, token);
    const { store, sync } = workspace;
    sync.run('open');
    state.set({ status: 'signedIn', error: null, teacher, store, sync });
  }

  async function leave() {
    await workspace?.close();
    workspace = null;
  }

  /** Not waited for: with no signal the token is simply forgotten, and expires by itself. */
  function revoke(oldToken) {
    if (oldToken) tryTo(() => api.logout(oldToken));
  }

  async function start() {
    if (workspace) return;
    try {
      const reading = tryTo(readVault);
      connection ??= await device.openDatabase();
      database ??= await prepareDatabase(connection);
      const [stored, teacher] = await Promise.all([reading, readSignedInTeacher(database)]);
      // Both must agree. A vault can outlive a reinstall, or keep an earlier teacher after a failed write.
      if (teacher && stored?.token && stored.teacherId === teacher.id) {
        token = stored.token;
        await enter(teacher);
      } else state.set({ status: 'signedOut', ...NOBODY });
    } catch (error) {
      report(error);
      state.set({ status: 'broken', ...NOBODY, error });
    }
  }

  async function admit(reply) {
    const teacher = { ...reply.teacher, sessionExpiresAt: reply.sessionExpiresAt };
    await admitTeacher(database, teacher);
    revoke(token);
    token = reply.token;
    // If the vault refuses, she can still work and send; the next start asks her to sign in again.
    await tryTo(() => device.vault.write(JSON.stringify({ token, teacherId: teacher.id })));

    if (workspace?.store.teacherId === teacher.id) {
      workspace.sync.renew(token);
      state.set({ teacher });
    } else {
      await leave();
      await enter(teacher);
    }
  }

  async function signOut() {
    if (!workspace) return;
    const { teacher } = state.get();
    await leave();
    try {
      await removeTeacher(database, teacher.id);
    } catch (error) {
      // Her data is still here, so it must not look as if she had left.
      await enter(teacher);
      throw error;
    }
    revoke(token);
    token = null;
    await Promise.all([
      tryTo(() => device.vault.clear()),
      tryTo(() => device.settings.removeItem(lastSyncKey(teacher.id))),
      tryTo(() => device.files.clear()),
      tryTo(() => eraseDeleted(database)),
    ]);
    state.set({ status: 'signedOut', ...NOBODY });
  }

  async function close() {
    await leave();
    await database?.enqueue(() => null);
  }

  return {
    getState: state.get,
    subscribe: state.subscribe,
    /** Opens a stored session without the network. After `broken`, it can be called again. */
    start: () => inTurn(start),
    /** Resolves once she is in; the sync goes on behind. */
    async signIn(username, password) {
      const reply = await api.login(username.trim(), password);
      await inTurn(() => admit(reply));
    },
    signOut: () => inTurn(signOut),
    /** Stops syncing, and resolves when the last write is on disk. */
    close: () => inTurn(close),
  };
}
