// Judges a schedule by what the teachers saw and typed, and by what the school system wrote. It knows nothing of
// revs, basedOn, change ids or cursors, so it cannot share a mistake with the code that uses them.
import { isDeepStrictEqual } from 'node:util';
import { DELETED, nameOf, stampOf, WORLD } from './world.js';

const contentOf = (record, data = record.data) => ({ name: nameOf(record), stamp: stampOf(data), data });
const same = (a) => (b) => a.name === b.name && a.stamp === b.stamp;
const describe = ({ stamp, name }) => `${stamp} on ${name}`;

/** `school` has the writes that the school system has `applied` and `refused`, and its `records(classId)`. */
export function createOracle(school) {
  /** `{ who, name, stamp, data, seen, writesBefore, shown }`, where `seen` lists contents and earlier saves. */
  const saves = [];
  const copies = [];
  const faults = [];
  const fail = (property, detail) => void faults.push(`${property}: ${detail}`);
  const writes = () =>
    [...WORLD.records, ...school.applied].map((write) => ({ ...write, ...contentOf(write) }));

  function saveShownAs(who, entry) {
    const content = contentOf(entry, entry.rejection?.deletion ? null : entry.data);
    return saves.findLast((save) => save.who === who && save.shown && same(save)(content));
  }

  /** Each write of a teacher's is a save of hers, made once, over something that she had seen. */
  function checkWrites(history) {
    for (const [index, write] of history.entries()) {
      if (!write.teacherId) continue;
      const replaced = history.slice(0, index).findLast(({ name }) => name === write.name);
      const hers = saves.filter(({ who, name, data, writesBefore }) => {
        const inTime = writesBefore <= index && who.teacherId === write.teacherId;
        return inTime && name === write.name && isDeepStrictEqual(data, write.data);
      });
      // Deletions all look alike, so the one that had seen least is taken to be this one.
      const unwritten = hers.filter(({ written }) => !written).sort((a, b) => a.seen.length - b.seen.length);
      const informed = unwritten.find(({ seen }) => !replaced || seen.some(same(replaced)));

      // Sending again is a second save. If a restore lost the first one's rejection, a late request can revive it.
      const revived = hers.find(
        (save) => save.sentAgain && save.forgotten && replaced && same(save)(replaced),
      );

      if (hers.length === 0) fail('made up', `nobody saved ${describe(write)}`);
      else if (unwritten.length === 0 && revived) revived.sentAgain = false;
      else if (unwritten.length === 0) fail('doubled', `${describe(write)} was written again`);
      else if (!informed) fail('overwritten unseen', `${describe(write)} replaced ${replaced.stamp}`);
      if (unwritten.length > 0) (informed ?? unwritten[0]).written = true;
    }
  }

  function checkSaves(history) {
    const deletedAnyway = (save) =>
      save.stamp === DELETED &&
      history.findLastIndex(same(save)) >
        history.findLastIndex((write) => write.stamp !== DELETED && save.seen.some(same(write)));

    for (const save of saves) {
      const replaced = saves.some(({ shown, seen }) => shown && seen.includes(save));
      if (save.written || save.rejected || replaced || deletedAnyway(save)) continue;
      const copy = copies.find((each) => !each.claimed && each.who === save.who && same(save)(each));
      if (copy) copy.claimed = true;
      else fail('lost', `${save.who.name} saved ${describe(save)}, and it is nowhere`);
    }
  }

  function checkConflicts() {
    for (const { theirs, ...mine } of copies) {
      if (mine.stamp === DELETED || theirs.stamp === DELETED) continue;
      const save = saves.find(same(mine));
      if (![save, ...save.seen].some(same(theirs))) continue;
      const winner = saves.find(same(theirs));
      // Of a save that the backup lacked, only the phone can tell who had seen it, and not always.
      if (winner?.forgotten) continue;
      // A late copy of a call that was refused has been written after all, which to the server is an office edit.
      if (!winner?.sentAgain && school.refused.some((write) => same(theirs)(contentOf(write)))) continue;
      fail('false conflict', `${describe(mine)} lost to ${theirs.stamp}, which she had seen`);
    }
  }

  function checkPhone({ who, entries }) {
    const held = who.classIds.flatMap((classId) =>
      school.records(classId).map((row) => ({ ...row, classId })),
    );
    for (const name of new Set([...held, ...entries].map(nameOf))) {
      const [shown, truth] = [entries, held].map((rows) => rows.find((row) => nameOf(row) === name));
      if (isDeepStrictEqual([shown?.data, shown?.remoteId], [truth?.data, truth?.remoteId])) continue;
      const [hers, theirs] = [shown, truth].map((row) => (row ? stampOf(row.data) : 'nothing'));
      fail('phones disagree', `${who.name} shows ${hers} on ${name}, and the school system has ${theirs}`);
    }
  }

  return {
    faults,
    fail,

    /**
     * What a form has seen by showing this entry. Her unsent save stands for all that it was made over, and a
     * rejected deletion shows the school system's record too.
     */
    sees(who, entry) {
      if (!entry) return [];
      const save = entry.syncState !== 'synced' && saveShownAs(who, entry);
      const hers = save === false ? [] : [...save.seen, save];
      if (save && same(save)(contentOf(entry))) return hers;
      const content = contentOf(entry);
      if (!writes().some(same(content))) fail('falsely synced', `${who.name} shows ${describe(content)}`);
      return [...hers, content];
    },

    /** `entry` is what the phone shows just after the save. Returns what the form has seen now. */
    saved(who, edit, seen, entry) {
      const shown = entry?.syncState === 'pending' && isDeepStrictEqual(entry.data, edit.data);
      const save = { who, ...contentOf(edit), seen, shown, writesBefore: writes().length };
      saves.push(save);
      return shown ? [...seen, save] : seen;
    },

    shownRejected(who, entry) {
      saveShownAs(who, entry).rejected = Boolean(entry.rejection.reason);
    },

    sentAgain(who, entry) {
      saveShownAs(who, entry).sentAgain = true;
    },

    shownConflict(who, copy) {
      copies.push({ who, ...contentOf(copy, copy.mine), theirs: contentOf(copy, copy.theirs) });
    },

    restored(records) {
      const kept = records.map(({ data }) => stampOf(data));
      for (const save of saves) save.forgotten ||= !kept.includes(save.stamp);
    },

    /** Once calm has returned. Gives the counts that tell whether the schedule did anything. */
    judge(phones) {
      checkWrites(writes());
      checkSaves(writes());
      checkConflicts();
      phones.forEach(checkPhone);
      const count = (field) => saves.filter((save) => save[field]).length;
      return {
        saves: saves.length,
        written: count('written'),
        rejected: count('rejected'),
        conflicts: copies.length,
      };
    },
  };
}
