import sql, { raw } from 'sql-template-tag';

// Each distinct statement text stays prepared on every connection, so build texts from a small,
// fixed set of fragments, and pass lists as one array or JSON value.
export { sql };
export { empty, raw } from 'sql-template-tag';

const snake = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

export const columnList = (fields) => raw(fields.map(snake).join(', '));

/** The fields as columns of a table or its alias, for a SELECT. */
export const columnsOf = (table, fields) =>
  raw(fields.map((field) => `${table}.${snake(field)}`).join(', '));

/** Returns `toJson(record)`. One record at a time, so that a long list is never copied whole. */
function jsonWriter(fields) {
  const columns = fields.map(snake);
  return (record) =>
    JSON.stringify(Object.fromEntries(fields.map((field, n) => [columns[n], record[field]])));
}

export const jsonb = (value) => sql`${JSON.stringify(value)}::jsonb`;

/** Records as rows of the table's type, for a FROM clause. Read once, `json` is quicker than `jsonb`. */
export function asRows(table, records, fields) {
  const json = `[${records.map(jsonWriter(fields)).join()}]`;
  return sql`json_populate_recordset(null::${raw(table)}, ${json}::json)`;
}

/** An INSERT of one record or many. A field that a record lacks is null, not the default. */
export function insert(table, fields, records) {
  const columns = columnList(fields);
  return sql`insert into ${raw(table)} (${columns})
    select ${columns} from ${asRows(table, [records].flat(), fields)}`;
}

/** An UPDATE, without its WHERE, that sets those of `fields` which `changes` defines. */
export function update(table, fields, changes) {
  const columns = columnList(fields);
  return sql`update ${raw(table)} set (${columns}) = (
    select ${columns} from jsonb_populate_record(${raw(table)}, ${jsonWriter(fields)(changes)}::jsonb))`;
}

/** A LIKE pattern that finds the text anywhere, with `%` and `_` as plain characters. */
export const containing = (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** For `in`: the code's own words, never a user's, written out so that a generic plan knows them. */
export const literals = (words) => raw(`('${words.join("', '")}')`);
