export function sumOf<Row>(rows: readonly Row[], valueOf: (row: Row) => number): number {
  let total = 0;
  for (const row of rows) total += valueOf(row);
  return total;
}

/** The groups, and the rows within each, keep the order in which they came. */
export function groupBy<Row, Key>(rows: readonly Row[], keyOf: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}
