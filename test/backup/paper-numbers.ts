/** Each field that a new device asks of the books that `keepEveryKind` makes, with its answer. */
export const paperNumbers = (lastPass: string) =>
  Object.entries({
    'Last pass number on paper': lastPass,
    'Last goods inward number on paper': '2',
    'Last return receipt number on paper': '2',
    'Last write-off number on paper': '1',
    'Last stock count number on paper': '1',
  });
