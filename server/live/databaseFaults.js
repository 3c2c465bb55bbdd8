const BAD_CERTIFICATE = /CERT|SELF_SIGNED|UNABLE_TO_VERIFY/;

/** What a failed connection says, by its code and message, with the cause and the remedy. */
const FAULTS = [
  [
    /^28P01|SASL/,
    'PostgreSQL refused the user name or password.',
    'Correct them in DATABASE_URL. If the password holds a %, write that as %25.',
  ],
  [
    /^28000/,
    'PostgreSQL does not let this user in from here.',
    'Check the user in DATABASE_URL, and that pg_hba.conf has a line for it.',
  ],
  [
    /^3D000/,
    'PostgreSQL has no database of this name.',
    'Correct the name at the end of DATABASE_URL, or make it with createdb.',
  ],
  [
    /^ECONNREFUSED|^ENOENT/,
    'Nothing listens at the database’s port.',
    'Run "systemctl start postgresql", or correct the host and port in DATABASE_URL.',
  ],
  [/^ENOTFOUND|^EAI_AGAIN/, 'The database’s host was not found.', 'Correct it in DATABASE_URL.'],
  [
    BAD_CERTIFICATE,
    'The database’s certificate is not trusted, has expired, or is for another name.',
    'Use the certificate’s name in DATABASE_URL, renew it, or add sslrootcert=FILE.',
  ],
  [
    /timeout|^ETIMEDOUT/,
    'The database did not answer in time.',
    'Check the host and port in DATABASE_URL, and that no firewall blocks that port.',
  ],
  [/^/, 'The connection to the database failed.', 'Check DATABASE_URL, and PostgreSQL’s log.'],
];

/** Why the database could not be opened: `{ cause, remedy }`. */
export function explainDatabaseFault({ code, message }) {
  const [, cause, remedy] = FAULTS.find(([pattern]) => pattern.test(`${code} ${message}`));
  return { cause, remedy };
}
