// The first format of the phone's database. Every row belongs to a teacher and leaves with her.
// Columns named data, body, based_on, rejection, params, mine and theirs hold JSON; data 'null' is a deletion.
const OWNER = 'teacher_id TEXT NOT NULL REFERENCES teachers ON DELETE CASCADE';

const sharedEntity = (table) => `
  CREATE TABLE ${table} (
    ${OWNER}, id TEXT NOT NULL, position INTEGER NOT NULL, data TEXT NOT NULL,
    PRIMARY KEY (teacher_id, id)
  ) WITHOUT ROWID;`;

const classEntity = (table) => `
  CREATE TABLE ${table} (
    ${OWNER}, class_id TEXT NOT NULL, id TEXT NOT NULL, data TEXT NOT NULL,
    PRIMARY KEY (teacher_id, class_id, id)
  ) WITHOUT ROWID;`;

const isFilled = (field) => `trim(coalesce(data ->> '${field}', ''), char(9, 10, 13, 32, 160)) <> ''`;

// What a record leaves to be done. It is indexed, so that To do need not read a year's lessons and grades.
const LACKS = `lacks TEXT GENERATED ALWAYS AS (CASE
    WHEN data = 'null' THEN 'record'
    WHEN kind = 'lesson' AND coalesce(data ->> 'marks', '{}') = '{}' THEN 'marks'
    WHEN kind = 'lesson' AND NOT ${isFilled('content')} THEN 'content'
    WHEN kind = 'result' AND data ->> 'numeric' IS NULL AND data ->> 'exempt' IS NOT 1
      AND NOT ${isFilled('concept')} AND NOT ${isFilled('text')} THEN 'grade'
    ELSE 'nothing' END) STORED`;

const SYNC_COLUMNS = `sync_state, remote_id, updated_at, rejection ->> 'reason' AS reject_reason`;

const flag = (name, test) => `'${name}', json(iif(${test}, 'true', NULL))`;

// Her edits as entries. A rejection says if it is of a `deletion`, and if the record is `held` all the same.
const editsShowing = (data, basedOn) => `
    SELECT teacher_id, class_id, kind, key, edit.lesson_id, ${data} AS data, ${basedOn} AS based_on,
      iif(edit.rejection IS NULL, 'pending', 'rejected') AS sync_state, edit.queued,
      json_patch(edit.rejection,
        json_object(${flag('deletion', 'edit.undone')}, ${flag('held', `record.data <> 'null'`)})) AS rejection,
      record.remote_id, edit.updated_at, edit.waiting_since
    FROM edits edit LEFT JOIN records record USING (teacher_id, class_id, kind, key)`;

const EDIT_SEEN = `json_insert(edit.based_on, '$[#]', edit.change_id)`;

// A record whose deletion was rejected is still in the school system, and counts there: so it does here.
const STILL_HELD = 'edit.undone AND record.rev IS NOT NULL';

export const initial = `
  CREATE TABLE teachers (
    id TEXT PRIMARY KEY, network_id TEXT NOT NULL, name TEXT NOT NULL, session_expires_at TEXT NOT NULL,
    signed_in INTEGER NOT NULL DEFAULT 0,
    ready INTEGER NOT NULL DEFAULT 0,
    reference_tag TEXT
  ) WITHOUT ROWID;

  ${['schools', 'components', 'rules', 'classes'].map(sharedEntity).join('')}
  ${classEntity('students')}
  ${classEntity('periods')}

  CREATE TABLE calendar_days (
    ${OWNER}, class_id TEXT NOT NULL, date TEXT NOT NULL, data TEXT NOT NULL,
    slots INTEGER GENERATED ALWAYS AS (iif(data ->> 'isSchoolDay', data ->> 'slots', 0)) STORED,
    PRIMARY KEY (teacher_id, class_id, date)
  ) WITHOUT ROWID;
  CREATE INDEX lesson_days ON calendar_days (teacher_id, class_id, date, slots) WHERE slots > 0;

  CREATE TABLE former_classes (${OWNER}, id TEXT NOT NULL, data TEXT NOT NULL, PRIMARY KEY (teacher_id, id));

  CREATE TABLE records (
    ${OWNER}, class_id TEXT NOT NULL, kind TEXT NOT NULL, key TEXT NOT NULL, lesson_id TEXT,
    rev TEXT NOT NULL, remote_id TEXT, updated_at TEXT,
    unconfirmed INTEGER NOT NULL DEFAULT 0,
    data TEXT NOT NULL, ${LACKS},
    PRIMARY KEY (teacher_id, class_id, kind, key)
  );
  CREATE INDEX record_outlines ON records (teacher_id, class_id, kind, key, lacks);
  CREATE INDEX records_unconfirmed ON records (teacher_id, class_id) WHERE unconfirmed = 1;

  CREATE TABLE edits (
    position INTEGER PRIMARY KEY,
    ${OWNER}, class_id TEXT NOT NULL, kind TEXT NOT NULL, key TEXT NOT NULL, lesson_id TEXT,
    group_key TEXT NOT NULL, change_id TEXT NOT NULL, based_on TEXT NOT NULL,
    queued INTEGER NOT NULL DEFAULT 0,
    rejection TEXT, waiting_since TEXT NOT NULL, updated_at TEXT NOT NULL, data TEXT NOT NULL,
    undone INTEGER GENERATED ALWAYS AS (rejection IS NOT NULL AND data = 'null') STORED,
    ${LACKS},
    UNIQUE (teacher_id, class_id, kind, key),
    UNIQUE (teacher_id, change_id)
  );

  CREATE TABLE replaced_edits (
    teacher_id TEXT NOT NULL, class_id TEXT NOT NULL, kind TEXT NOT NULL, key TEXT NOT NULL,
    change_id TEXT NOT NULL, before_reset INTEGER NOT NULL DEFAULT 0, data TEXT NOT NULL,
    PRIMARY KEY (teacher_id, class_id, kind, key, change_id),
    FOREIGN KEY (teacher_id, class_id, kind, key) REFERENCES edits (teacher_id, class_id, kind, key)
      ON DELETE CASCADE
  );
  CREATE TRIGGER keep_replaced_edit AFTER UPDATE OF data ON edits WHEN old.data <> new.data BEGIN
    INSERT INTO replaced_edits (teacher_id, class_id, kind, key, change_id, data)
    VALUES (old.teacher_id, old.class_id, old.kind, old.key, old.change_id, old.data);
  END;

  CREATE TABLE resends (
    ${OWNER}, change_id TEXT NOT NULL, resent_as TEXT NOT NULL,
    PRIMARY KEY (teacher_id, change_id, resent_as)
  ) WITHOUT ROWID;

  CREATE TABLE cursors (
    ${OWNER}, class_id TEXT NOT NULL, cursor TEXT, more INTEGER NOT NULL,
    PRIMARY KEY (teacher_id, class_id)
  ) WITHOUT ROWID;

  CREATE TABLE drafts (
    ${OWNER}, class_id TEXT NOT NULL, form TEXT NOT NULL, key TEXT NOT NULL,
    updated_at TEXT NOT NULL, body TEXT NOT NULL,
    PRIMARY KEY (teacher_id, class_id, form, key)
  );

  CREATE TABLE sync_log (
    position INTEGER PRIMARY KEY,
    ${OWNER}, id TEXT NOT NULL, at TEXT NOT NULL, outcome TEXT NOT NULL,
    class_id TEXT, kind TEXT, key TEXT, code TEXT, params TEXT NOT NULL, reason TEXT, count INTEGER NOT NULL
  );

  CREATE TABLE conflict_copies (
    position INTEGER PRIMARY KEY,
    ${OWNER}, id TEXT NOT NULL, at TEXT NOT NULL,
    class_id TEXT NOT NULL, kind TEXT NOT NULL, key TEXT NOT NULL, group_key TEXT NOT NULL,
    local INTEGER NOT NULL, mine TEXT NOT NULL, theirs TEXT NOT NULL,
    UNIQUE (teacher_id, id)
  );

  CREATE VIEW unsent_entries AS ${editsShowing('edit.data', EDIT_SEEN)};

  CREATE VIEW entries AS
    ${editsShowing(
      `iif(${STILL_HELD}, record.data, edit.data)`,
      `iif(${STILL_HELD}, json_insert(${EDIT_SEEN}, '$[#]', record.rev), ${EDIT_SEEN})`,
    )}
    UNION ALL
    SELECT teacher_id, class_id, kind, key, record.lesson_id, record.data, json_array(record.rev), 'synced',
      edit.queued, edit.rejection, record.remote_id, record.updated_at, edit.waiting_since
    FROM records record LEFT JOIN edits edit USING (teacher_id, class_id, kind, key)
    WHERE edit.position IS NULL;

  CREATE VIEW lessons AS
    SELECT teacher_id, lesson_id AS id, class_id, key,
      data ->> 'date' AS date, data ->> 'slot' AS slot, data ->> 'content' AS content, ${SYNC_COLUMNS}
    FROM entries WHERE kind = 'lesson' AND data <> 'null';

  CREATE VIEW attendance_marks AS
    SELECT teacher_id, class_id, lesson_id, entries.key AS lesson_key,
      marks.key AS student_id, marks.value AS mark, ${SYNC_COLUMNS}
    FROM entries, json_each(entries.data, '$.marks') marks WHERE kind = 'lesson';

  CREATE VIEW assessments AS
    SELECT teacher_id, key AS id, class_id, data ->> 'periodId' AS period_id, data ->> 'title' AS title,
      data ->> 'date' AS date, data ->> 'instrument' AS instrument, data ->> 'weight' AS weight,
      data ->> 'description' AS description, ${SYNC_COLUMNS}
    FROM entries WHERE kind = 'assessment' AND data <> 'null';

  CREATE VIEW results AS
    SELECT teacher_id, class_id, key, data ->> 'assessmentId' AS assessment_id,
      data ->> 'studentId' AS student_id, data ->> 'numeric' AS numeric, data ->> 'concept' AS concept,
      data ->> 'text' AS text, ${SYNC_COLUMNS}
    FROM entries WHERE kind = 'result' AND data <> 'null';

  CREATE VIEW period_results AS
    SELECT teacher_id, class_id, key, data ->> 'periodId' AS period_id, data ->> 'studentId' AS student_id,
      data ->> 'computed' AS computed, data ->> 'override' AS override,
      data ->> 'overrideNote' AS override_note,
      CASE WHEN data ->> 'state' <> 'submitted' OR sync_state = 'pending' THEN data ->> 'state'
        WHEN sync_state = 'synced' OR rejection ->> 'deletion' THEN 'accepted' ELSE 'rejected' END AS state,
      ${SYNC_COLUMNS}
    FROM entries WHERE kind = 'periodResult' AND data <> 'null';
`;
