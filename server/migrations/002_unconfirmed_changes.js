// A place outside the classes' queues for changes whose class is not known to be their author's.

const allowStatuses = (statuses) => `
  alter table changes drop constraint changes_status_check,
    add constraint changes_status_check check (status in ('${statuses.join("', '")}'))`;

const STATUSES = ['queued', 'ok', 'rejected', 'conflict'];

export async function up(knex) {
  await knex.schema.raw(allowStatuses([...STATUSES, 'unconfirmed'])).alterTable('changes', (table) => {
    const byTeacher = (name, where) => table.index(['teacher_id'], name, { predicate: knex.whereRaw(where) });
    byTeacher('changes_unconfirmed', "status = 'unconfirmed'");
    byTeacher('changes_not_assigned', "rejection ->> 'code' = 'classNotAssigned'");
  });
}

export async function down(knex) {
  await knex.schema.raw('drop index changes_unconfirmed, changes_not_assigned').raw(allowStatuses(STATUSES));
}
