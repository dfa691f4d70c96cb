import { useMemo, useState } from 'react';

import { readKnownBooks } from '@/data/import/import';
import type { KnownBooks } from '@/domain/import/books';
import { proposeLayout, type Choices, type Layout } from '@/domain/import/layout';
import { planImport, type Plan } from '@/domain/import/plan';
import { ok, problemsOf, type Problem, type Result } from '@/domain/problem';
import { readFile, type ReadFile, type SourceFile } from '@/spreadsheets/read-file';
import { readingsOf } from '@/spreadsheets/text-encoding';
import { useBooks } from '@/ui/books/BooksProvider';

import { encodingChoices, layoutChoices, type Choice } from './choices';
import { useJob, type Job } from './useJob';

export interface PreviewSettings {
  encoding?: string;
  choices: Choices;
  addUp: boolean;
}

export interface Preview {
  layout?: Layout;
  plan?: Plan;
  problems: Problem[];
  /** How the file is read, as far as that is known yet. */
  choices: Choice[];
  /** How far the plan has come, from 0 to 1. */
  done?: number;
  readBooksAgain(): void;
}

const valueOf = <T>(result: Result<T> | undefined): T | undefined => (result?.ok ? result.value : undefined);

/** Reads the file, lays it out and plans the import. A changed setting repeats only the steps that follow it. */
export function usePreview(
  file: SourceFile,
  settings: PreviewSettings,
  onChange: (settings: PreviewSettings) => void,
): Preview {
  const { encoding, choices, addUp } = settings;
  const books = useBooks();
  const newBooksJob = (): Job<KnownBooks> => async () => ok(await readKnownBooks(books));
  const [booksJob, setBooksJob] = useState(newBooksJob);
  const known = useJob(booksJob);
  const knownBooks = valueOf(known.result);

  const read = useJob(
    useMemo((): Job<ReadFile> => (watcher) => readFile(file, { encoding, ...watcher }), [file, encoding]),
  );
  const content = valueOf(read.result);
  const layout = useMemo(() => content && proposeLayout(content.sheets, choices), [content, choices]);
  const planned = useJob(
    useMemo(
      (): Job<Plan> | null =>
        layout && knownBooks ? (watcher) => planImport(layout, knownBooks, { addUp, ...watcher }) : null,
      [layout, knownBooks, addUp],
    ),
  );
  const problems = [known, read, planned].flatMap(({ result }) => (result ? problemsOf(result) : []));
  const readAs = content?.encoding ?? problems.find((problem) => problem.code === 'whichEncoding')?.likeliest;
  const readings = useMemo(() => (readAs ? readingsOf(file.bytes, readAs) : []), [file, readAs]);
  return {
    layout,
    plan: valueOf(planned.result),
    problems,
    choices: [
      ...(content && layout
        ? layoutChoices(content.sheets, layout, choices, (next) => onChange({ ...settings, choices: next }))
        : []),
      ...encodingChoices(readings, (next) => onChange({ ...settings, encoding: next })),
    ],
    done: layout && Math.min(1, planned.rows / layout.sheet.rows.length),
    readBooksAgain: () => setBooksJob(newBooksJob),
  };
}
