import { sql } from 'kysely';

// Instants and dates are ISO text, booleans 0 or 1, so that the same queries run on both engines.
const TYPES = {
  sqlite: { text: 'text', int: 'integer', real: 'real', bytes: 'blob' },
  postgres: {
    text: 'text collate "C"',
    int: 'integer',
    real: 'double precision',
    bytes: 'bytea',
  },
};

const REFUSAL_TRIGGERS = {
  sqlite: (table, action, message) => [
    `create trigger "${table}_no_${action}" before ${action} on "${table}"
     begin select raise(abort, '${message}'); end`,
  ],
  postgres: (table, action, message) => [
    `create or replace function refuse() returns trigger language plpgsql
     as $$ begin raise exception '%', tg_argv[0]; end $$`,
    `create trigger "${table}_no_${action}" before ${action === 'delete' ? 'delete or truncate' : action}
     on "${table}" execute function refuse('${message}')`,
  ],
};

const quoted = (names) => names.map((name) => `"${name}"`).join(', ');

/** What a migration works with: the few places where the engines' SQL differs are settled here. */
export function schemaTools(db, engine) {
  const run = (statement) => sql.raw(statement).execute(db);
  const define = ([name, definition]) =>
    `"${name}" ${definition.replace(/^\w+/, (type) => TYPES[engine][type])}`;
  return {
    db,
    /** `columns` maps a name to its definition, which starts with a key of TYPES. */
    createTable: (table, columns) =>
      run(`create table "${table}" (${Object.entries(columns).map(define).join(', ')})`),
    async addColumns(table, columns) {
      for (const column of Object.entries(columns))
        await run(`alter table "${table}" add column ${define(column)}`);
    },
    dropIndex: (table, columns) => run(`drop index "${table}_${columns.join('_')}"`),
    createIndex: (table, columns, { unique = false, where } = {}) =>
      run(
        `create ${unique ? 'unique' : ''} index "${table}_${columns.join('_')}"
         on "${table}" (${quoted(columns)}) ${where ? `where ${where}` : ''}`,
      ),
    /** Makes the database itself refuse an action, 'delete' or 'update', on a table. */
    async refuse(action, table) {
      const message = `${table} is kept: ${action} is not allowed`;
      for (const statement of REFUSAL_TRIGGERS[engine](table, action, message)) await run(statement);
    },
  };
}
