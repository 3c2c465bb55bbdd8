import { createDatabase } from '#platform/database/index.js';
import { connectPostgres } from '#platform/database/postgres.js';
import { sql } from '#platform/sql.js';
import { explainDatabaseFault } from '../databaseFaults.js';
import { Fault } from './fault.js';

const OLDEST_VERSION = 15;

const FACTS = sql`
  select current_setting('server_version_num')::int / 10000 as version,
    current_setting('server_encoding') as encoding,
    current_setting('transaction_read_only')::boolean as is_read_only,
    has_schema_privilege(current_schema(), 'create') as may_create,
    to_regclass('installation') is not null as has_tables`;

const FAULTS = [
  {
    fits: ({ version }) => version < OLDEST_VERSION,
    cause: 'This PostgreSQL is too old.',
    remedy: `Use version ${OLDEST_VERSION} or later.`,
  },
  {
    fits: ({ encoding }) => encoding !== 'UTF8',
    cause: 'The database’s encoding is not UTF-8.',
    remedy: 'Make it with "createdb --template template0 --encoding UTF8".',
  },
  {
    fits: ({ isReadOnly }) => isReadOnly,
    cause: 'The database is read-only.',
    remedy: 'Name the primary in DATABASE_URL, or turn default_transaction_read_only off.',
  },
  {
    fits: ({ mayCreate }) => !mayCreate,
    cause: 'This user may not make tables in the database.',
    remedy: 'As postgres, run "alter database NAME owner to USER".',
  },
  {
    fits: ({ mode }) => mode === 'demo',
    cause: 'This is a demo’s database.',
    remedy: 'Name a new, empty database in DATABASE_URL.',
  },
];

async function readFacts(db) {
  const facts = await db.one(FACTS);
  return { ...facts, ...(facts.hasTables && (await db.one(sql`select mode from installation`))) };
}

/** Only reads, so that it never migrates a database under an older release that is running. */
export async function checkDatabase({ databaseUrl }) {
  const engine = connectPostgres(databaseUrl);
  const facts = await readFacts(createDatabase(engine))
    .catch((error) => {
      throw new Fault(explainDatabaseFault(error), error);
    })
    .finally(engine.close);
  const fault = FAULTS.find(({ fits }) => fits(facts));
  if (fault) throw new Fault(fault);
  return `PostgreSQL ${facts.version} answers, and may be written.`;
}
