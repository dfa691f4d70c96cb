import { useCallback, useMemo, useState } from 'react';

import type { Sheet } from '@/domain/import/grid';
import type { Watcher } from '@/domain/pace';
import type { Problem } from '@/domain/problem';
import { readFile, type SourceFile } from '@/spreadsheets/read-file';
import { readingsOf } from '@/spreadsheets/text-encoding';

import { encodingChoice, type Choice } from './choices';
import { useJob } from './useJob';

/** Reads a file. `choices` holds the choice of encoding, for a text that is not Unicode. */
export function useSheets(file: SourceFile): { sheets?: Sheet[]; problems: Problem[]; choices: Choice[] } {
  const [encoding, setEncoding] = useState<string>();
  const read = useCallback((watcher: Watcher) => readFile(file, { encoding, ...watcher }), [file, encoding]);
  const { value, problems } = useJob(read);
  const readAs = encoding ?? problems.find(({ code }) => code === 'whichEncoding');
  const readings = useMemo(() => (readAs ? readingsOf(file.bytes) : []), [file, readAs]);
  const choices = readAs ? [encodingChoice(readings, readAs, setEncoding)] : [];
  return { sheets: value?.sheets, problems, choices };
}
