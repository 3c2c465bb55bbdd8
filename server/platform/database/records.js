const toCamel = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

const asGiven = (value) => value;

/** Returns `toRecord(row)` for a statement's rows. `parserOf(typeId)` says how to read a value. */
export function recordsOf(fields, parserOf = () => asGiven) {
  const names = fields.map(({ name }) => toCamel(name));
  const parsers = fields.map(({ dataTypeID }) => parserOf(dataTypeID));
  // Copies of one blank record are fast to fill and to read.
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return (row) => {
    const record = { ...blank };
    for (let column = 0; column < names.length; column++) {
      if (row[column] !== null) record[names[column]] = parsers[column](row[column]);
    }
    return record;
  };
}
