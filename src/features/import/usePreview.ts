import { useMemo, useState } from 'react';

import { readKnownBooks } from '@/data/import/import';
import type { KnownBooks } from '@/domain/import/books';
import type { Sheet } from '@/domain/import/grid';
import { proposeLayout, type Choices, type Layout } from '@/domain/import/layout';
import { planImport, type Plan } from '@/domain/import/plan';
import { ok, problemsOf, type Problem, type Result } from '@/domain/problem';
import { readFile, type SourceFile } from '@/spreadsheets/read-file';
import { readingsOf } from '@/spreadsheets/text-encoding';
import { useBooks } from '@/ui/books/BooksProvider';

import { encodingChoice, layoutChoices, type Choice } from './choices';
import { useJob, type Job } from './useJob';

type PreviewSettings = Choices & { encoding?: string; addUp: boolean };

interface Preview {
  layout?: Layout;
  plan?: Plan;
  problems: Problem[];
  /** How the file is read, as far as that is known yet. */
  choices: Choice[];
  /** How far the plan has come, from 0 to 1. */
  done?: number;
  addUp: boolean;
  choose(chosen: Partial<PreviewSettings>): void;
  readBooksAgain(): void;
}

const valueOf = <T>(result: Result<T> | undefined): T | undefined => (result?.ok ? result.value : undefined);

/** Reads the file, lays it out and plans the import. A changed setting repeats only the steps that follow it. */
export function usePreview(file: SourceFile): Preview {
  const [settings, setSettings] = useState<PreviewSettings>({ addUp: true });
  const { encoding, addUp } = settings;
  const books = useBooks();
  const newBooksJob = (): Job<KnownBooks> => async () => ok(await readKnownBooks(books));
  const [booksJob, setBooksJob] = useState(newBooksJob);
  const known = useJob(booksJob);
  const knownBooks = valueOf(known.result);

  const read = useJob(
    useMemo(
      (): Job<{ sheets: Sheet[] }> => (watcher) => readFile(file, { encoding, ...watcher }),
      [file, encoding],
    ),
  );
  const sheets = valueOf(read.result)?.sheets;
  const layout = useMemo(
    () => sheets && knownBooks && proposeLayout(sheets, { ...settings, books: knownBooks }),
    [sheets, settings, knownBooks],
  );
  const planned = useJob(
    useMemo(
      (): Job<Plan> | null =>
        layout && knownBooks ? (watcher) => planImport(layout, knownBooks, { addUp, ...watcher }) : null,
      [layout, knownBooks, addUp],
    ),
  );
  const problems = [known, read, planned].flatMap(({ result }) => (result ? problemsOf(result) : []));
  const readAs = encoding ?? problems.find(({ code }) => code === 'whichEncoding');
  const readings = useMemo(() => (readAs ? readingsOf(file.bytes) : []), [file, readAs]);
  const choose = (chosen: Partial<PreviewSettings>): void => setSettings({ ...settings, ...chosen });
  const choices = sheets && layout ? layoutChoices(sheets, layout, settings, choose) : [];
  return {
    addUp,
    choose,
    layout,
    plan: valueOf(planned.result),
    problems,
    choices: readAs ? [...choices, encodingChoice(readings, readAs, choose)] : choices,
    done: layout && planned.rows / layout.lists.reduce((rows, { lines }) => rows + lines.length, 1),
    readBooksAgain: () => setBooksJob(newBooksJob),
  };
}
