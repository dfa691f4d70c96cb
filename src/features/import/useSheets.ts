import { useMemo, useState } from 'react';

import type { Sheet } from '@/domain/import/grid';
import { problemsOf, type Problem } from '@/domain/problem';
import { readFile, type SourceFile } from '@/spreadsheets/read-file';
import { readingsOf } from '@/spreadsheets/text-encoding';

import { encodingChoice, type Choice } from './choices';
import { useJob, type Job } from './useJob';

/** Reads a file. `choices` holds the choice of encoding, for a text that is not Unicode. */
export function useSheets(file: SourceFile): { sheets?: Sheet[]; problems: Problem[]; choices: Choice[] } {
  const [encoding, setEncoding] = useState<string>();
  const { result } = useJob(
    useMemo(
      (): Job<{ sheets: Sheet[] }> => (watcher) => readFile(file, { encoding, ...watcher }),
      [file, encoding],
    ),
  );
  const problems = result ? problemsOf(result) : [];
  const readAs = encoding ?? problems.find(({ code }) => code === 'whichEncoding');
  const readings = useMemo(() => (readAs ? readingsOf(file.bytes) : []), [file, readAs]);
  const choices = readAs ? [encodingChoice(readings, readAs, setEncoding)] : [];
  return { sheets: result?.ok ? result.value.sheets : undefined, problems, choices };
}
