// A teacher with a real phone: she opens forms and leaves them open, saves, deletes, and deals with what comes back.
import { PASSWORD } from '../../dev/sample/index.js';
import { ApiError } from '../../mobile/src/api.js';
import { discardEdits, resendEdits, saveEdits } from '../../mobile/src/db/edits.js';
import { settleConflicts } from '../../mobile/src/db/log.js';
import { ENTRY } from '../../mobile/src/db/records.js';
import { createPhone } from '../support/phone.js';
import { openLastingSqlite } from './sqlite.js';
import { contentFor, nameOf, stampOf, START } from './world.js';

const YEAR_MS = 365 * 24 * 3_600_000;
const MOST_OPEN_FORMS = 2;

const databases = {};

export async function createTeacher({ random, timeline, servers, oracle, forms }, who) {
  const skewMs = random.pick([0, YEAR_MS, -YEAR_MS]);
  const now = () => new Date(START + skewMs + timeline.elapsedMs());
  const phone = await createPhone({
    serverUrl: 'http://caderneta.test',
    fetch: servers.fetchFor(who.name),
    clock: { now, random: random.next, after: timeline.after },
    newId: random.uuid,
    sqlite: (databases[who.name] ??= openLastingSqlite()),
  });
  const tell = (line) => timeline.tell(`${who.name} ${line}`);
  const entries = () => phone.store.list(`SELECT ${ENTRY} AS item FROM entries WHERE teacher_id = $teacher`);
  const entriesThatAre = async (state) => (await entries()).filter(({ syncState }) => syncState === state);
  // Like drafts, they outlive a restart of the app.
  let openForms = [];
  let saves = 0;
  let cancelSignal;

  async function openForm() {
    const form = [];
    for (const record of random.pick(forms.filter(([{ classId }]) => who.classIds.includes(classId)))) {
      const entry = await phone.entry(record);
      tell(`opens ${nameOf(record)}: ${entry ? `${stampOf(entry.data)}, ${entry.syncState}` : 'new'}`);
      form.push({ record, basedOn: entry?.basedOn ?? [], seen: oracle.sees(who, entry), data: entry?.data });
    }
    openForms = [...openForms, form].slice(-MOST_OPEN_FORMS);
    return form;
  }

  async function meanOf({ studentId }) {
    const results = await phone.entries('c1', 'result');
    const grades = results.filter(({ data }) => data?.studentId === studentId);
    return grades.length > 0 ? grades.reduce((sum, { data }) => sum + data.numeric, 0) / grades.length : null;
  }

  async function fillIn({ record, data }) {
    // Never over a deletion that the phone already shows: nothing could tell the two apart afterwards.
    if (data && random.chance(0.25) && (await phone.entry(record))?.data !== null) return null;
    const content = contentFor(record, `${who.name}#${++saves}`, random);
    return record.kind === 'periodResult' ? { ...content, computed: await meanOf(content) } : content;
  }

  async function save(form) {
    const fields = random.chance(0.5) ? form : [random.pick(form)];
    for (const field of fields) field.data = await fillIn(field);
    const edits = fields.map(({ record, data, basedOn }) => ({ ...record, data, basedOn }));
    // An open form shows the rejection of a deletion, and any save replaces that deletion.
    for (const entry of await Promise.all(edits.map(phone.entry))) {
      if (entry?.rejection?.deletion) oracle.shownRejected(who, entry);
    }
    const basedOns = await saveEdits(phone.store, edits);
    for (const [index, field] of fields.entries()) {
      tell(`saves ${stampOf(field.data)} on ${nameOf(field.record)}`);
      field.basedOn = basedOns[index];
      field.seen = oracle.saved(who, edits[index], field.seen, await phone.entry(field.record));
    }
  }

  async function readRejections(resend) {
    const rejected = await entriesThatAre('rejected');
    for (const entry of rejected) {
      tell(`${resend ? 'sends again' : 'discards'} ${stampOf(entry.data)} on ${nameOf(entry)}`);
      if (resend) oracle.sentAgain(who, entry);
      else oracle.shownRejected(who, entry);
    }
    if (rejected.length > 0) await (resend ? resendEdits : discardEdits)(phone.store, rejected);
  }

  async function readConflicts() {
    const copies = await phone.conflicts();
    for (const copy of copies) oracle.shownConflict(who, copy);
    const ids = copies.map(({ id }) => id);
    await settleConflicts(phone.store, ids);
  }

  function loseSignal() {
    const ms = random.next() * 20_000;
    tell(`has no signal for ${Math.round(ms / 1000)} s`);
    phone.goOffline();
    cancelSignal?.();
    cancelSignal = timeline.after(ms, phone.goOnline);
  }

  async function signInIfAsked() {
    while (!phone.engine || phone.engine.getState().problem === 'expired') {
      await phone.session.signIn(who.username, PASSWORD).catch((error) => {
        if (!(error instanceof ApiError)) throw error;
        return timeline.sleep(1_000);
      });
    }
  }

  const actions = [
    [9, async () => save(await openForm())],
    [4, async () => save(random.pick(openForms) ?? (await openForm()))],
    [2, openForm],
    [2, () => void phone.sync()],
    [2, () => readRejections(random.chance(0.7))],
    [1, readConflicts],
    [1, loseSignal],
    [1, () => phone.restart(() => tell('restarts the app'))],
  ].flatMap(([weight, action]) => Array(weight).fill(action));

  return {
    close: phone.close,

    async act() {
      await signInIfAsked();
      await random.pick(actions)();
    },

    putAway() {
      cancelSignal?.();
      phone.goOffline();
    },

    /** Resolves to whether the sync went well and left nothing pending. */
    async catchUp() {
      await phone.goOnline();
      await signInIfAsked();
      return (await phone.sync()).problem === null && (await entriesThatAre('pending')).length === 0;
    },

    /** She reads what the phone has to tell her, and then what it shows is judged. */
    async showAll() {
      await readRejections(false);
      await readConflicts();
      for (const error of phone.crashes) oracle.fail('crashed', `${who.name} reported ${error.stack}`);
      return { who, entries: await entries() };
    },
  };
}
