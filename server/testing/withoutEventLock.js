import pg from 'pg';

// Loaded into a server with --import, as the control of a race test: it takes the lock out.
const { query } = pg.Client.prototype;
pg.Client.prototype.query = function withoutLock(statement, ...rest) {
  if (/^select \* from events where id = /.test(statement.text)) {
    statement.text = statement.text.replace('for no key update', '');
  }
  return query.call(this, statement, ...rest);
};
