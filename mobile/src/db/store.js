// One teacher's handle on the database. Every statement gets her id as $teacher, and other parameters by
// name: { classId } binds $classId. Arrays and objects are bound as JSON, for json_each.
import { createListeners } from './listeners.js';

class StoreClosedError extends Error {
  name = 'StoreClosedError';
  code = 'signedOut';
}

function statementsOn(connection, teacherId) {
  function bind(params = {}) {
    const bound = { $teacher: teacherId };
    for (const [name, value = null] of Object.entries(params)) {
      bound[`$${name}`] = value !== null && typeof value === 'object' ? JSON.stringify(value) : value;
    }
    return bound;
  }
  return {
    all: (sql, params) => connection.all(sql, bind(params)),
    run: (sql, params) => connection.run(sql, bind(params)),
    /** Parses a query's one column, `item`. One JSON string crosses to JavaScript far quicker than rows. */
    async list(sql, params) {
      const [row] = await connection.all(`SELECT group_concat(item) AS items FROM (${sql})`, bind(params));
      return JSON.parse(`[${row.items ?? ''}]`);
    },
  };
}

export function createStore(database, teacherId, { newId, now, report }) {
  const { subscribe, notify } = createListeners(report);
  const memory = new Map();
  let closed = false;

  const read = (work) => database.enqueue((connection) => work(statementsOn(connection, teacherId)));

  /**
   * What `load(db)` gives, remembered until a write touches that topic in that class. It takes its turn like any
   * read, so it is never older than the database. Callers share the value, and must not change it.
   */
  const recall = (topic, classId, load) =>
    read(async (db) => {
      const name = `${topic} ${classId}`;
      if (!memory.has(name)) memory.set(name, await load(db));
      return memory.get(name);
    });

  /** One transaction. `work` must use only `tx`, and names what it changed with `tx.touch`. */
  async function write(work) {
    const topics = new Set();
    const classIds = new Set();
    function touch(topic, classId) {
      // A class that is taken away loses its records too.
      if (topic === 'reference') memory.clear();
      else memory.delete(`${topic} ${classId}`);
      topics.add(topic);
      if (classId != null) classIds.add(classId);
    }
    if (closed) throw new StoreClosedError('The teacher has signed out.');
    const result = await database.transaction((connection) =>
      work({ ...statementsOn(connection, teacherId), touch, newId, at: now().toISOString() }),
    );
    if (topics.size > 0) notify({ topics: [...topics], classIds: [...classIds] });
    return result;
  }

  return {
    teacherId,
    recall,
    write,
    all: (sql, params) => read((db) => db.all(sql, params)),
    list: (sql, params) => read((db) => db.list(sql, params)),
    subscribe,
    /** Writes already in the queue finish; later ones are refused. */
    close() {
      closed = true;
    },
  };
}
