const toCamel = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

const asGiven = (value) => value;

/**
 * Returns `toRecord(row)` for a statement's rows. `parserOf(typeId)` says how to read a value.
 * It is compiled from the columns' names, since V8 makes a literal ten times faster than it fills
 * an object key by key.
 */
export function recordsOf(fields, parserOf = () => asGiven) {
  const parsers = fields.map(({ dataTypeID }) => parserOf(dataTypeID));
  const properties = fields.map(
    ({ name }, n) =>
      `${JSON.stringify(toCamel(name))}: row[${n}] === null ? null : parsers[${n}](row[${n}])`,
  );
  return new Function('parsers', `return (row) => ({ ${properties.join()} })`)(parsers);
}
