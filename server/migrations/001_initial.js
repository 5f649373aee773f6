// The server's tables. docs/sync-server.md says how they work together.

export async function up(knex) {
  await knex.schema
    .createTable('sessions', (table) => {
      table.text('token_hash').primary();
      table.text('teacher_id').notNullable().index();
      table.timestamp('expires_at').notNullable().index();
    })
    // The columns are those that rate-limiter-flexible asks for.
    .createTable('sign_in_tries', (table) => {
      table.string('key').primary();
      table.integer('points').notNullable().defaultTo(0);
      table.bigInteger('expire');
    })
    .createTable('reference_copies', (table) => {
      table.text('teacher_id').primary();
      table.text('tag').notNullable();
      table.specificType('class_ids', 'text[]').notNullable();
      table
        .specificType('classrooms', 'bytea[]')
        .notNullable()
        .comment('Each of class_ids, as deflated JSON.');
      table.text('document').notNullable();
      table.text('school_etag');
      table.text('school_digest').notNullable();
      table.timestamp('checked_at').notNullable();
    })
    .createTable('classes', (table) => {
      table.text('id').primary();
      table.text('epoch').notNullable().defaultTo(knex.raw('right(gen_random_uuid()::text, 12)'));
      table.integer('position').notNullable().defaultTo(0);
      table.jsonb('import_cursor');
      table.timestamp('imported_at').comment('Null until the copy has caught up with the school system.');
      table.uuid('lease_holder');
      table.timestamp('lease_until').notNullable().defaultTo(knex.raw("'epoch'"));
    })
    .createTable('records', (table) => {
      table.text('class_id').notNullable();
      table.text('kind').notNullable();
      table.text('key').notNullable();
      table.text('rev').notNullable();
      table.bigInteger('version').notNullable();
      table.jsonb('data');
      table.integer('size').notNullable().comment('Length of the data as JSON, for cutting pages.');
      table.text('remote_id');
      table.integer('position').notNullable();
      table.timestamp('updated_at').notNullable();
      table.primary(['class_id', 'kind', 'key']);
      table.index(['class_id', 'position']);
    })
    .createTable('changes', (table) => {
      table.text('id').primary();
      table.bigInteger('arrival').notNullable().comment('The request that brought it.');
      table.integer('place').notNullable().comment('Its place in that request.');
      table.text('teacher_id').notNullable();
      table.text('class_id').notNullable();
      table.text('kind').notNullable();
      table.text('key').notNullable();
      table.jsonb('based_on').notNullable();
      table.jsonb('data').comment('Cleared at its verdict.');
      table.integer('size').notNullable();
      table.text('fingerprint').notNullable();
      table.enu('status', ['unconfirmed', 'queued', 'ok', 'rejected', 'conflict']).notNullable();
      table.jsonb('rejection');
      table.bigInteger('expected_version').comment('Set before the first call: marks the change as sent.');
      table.integer('failures').notNullable().defaultTo(0);
      table.timestamp('retry_at').notNullable();
      table.timestamp('received_at').notNullable().defaultTo(knex.fn.now());
      const index = (name, column, where) => table.index([column], name, { predicate: knex.whereRaw(where) });
      index('changes_queued', 'class_id', "status = 'queued'");
      index('changes_unconfirmed', 'teacher_id', "status = 'unconfirmed'");
      index('changes_not_assigned', 'teacher_id', "rejection ->> 'code' = 'classNotAssigned'");
    })
    .raw('create sequence arrivals owned by changes.arrival');
}

export async function down(knex) {
  await knex.schema
    .dropTable('changes')
    .dropTable('records')
    .dropTable('classes')
    .dropTable('reference_copies')
    .dropTable('sign_in_tries')
    .dropTable('sessions');
}
