// Makes a restored backup safe to serve from: phones are ahead of it, and so is the school system.

/** Resolves to the number of classes. Import cursors stay, since they match the restored records. */
export function afterRestore(db) {
  return db.transaction(async (trx) => {
    await trx('reference_copies').update({ checked_at: new Date(0) });
    await trx('changes').where({ status: 'queued' }).update({ retry_at: trx.fn.now() });
    return trx('classes').update({
      // Positions will be given out a second time, so an old cursor would skip records without a sign.
      epoch: trx.raw('default'),
      // Until it has caught up, the copy is not offered as complete and decides no conflict.
      imported_at: null,
      lease_holder: null,
      lease_until: trx.fn.now(),
    });
  });
}
