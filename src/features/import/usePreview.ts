import { useMemo, useState } from 'react';

import { readKnownBooks } from '@/data/import/import';
import type { KnownBooks } from '@/domain/import/books';
import { proposeLayout, type Choices, type Layout } from '@/domain/import/layout';
import { planImport, type Plan } from '@/domain/import/plan';
import { ok, problemsOf, type Problem, type Result } from '@/domain/problem';
import type { SourceFile } from '@/spreadsheets/read-file';
import { useBooks } from '@/ui/books/BooksProvider';

import { layoutChoices, type Choice } from './choices';
import { useJob, type Job } from './useJob';
import { useSheets } from './useSheets';

type PreviewSettings = Choices & { addUp: boolean };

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
  const { addUp } = settings;
  const books = useBooks();
  const newBooksJob = (): Job<KnownBooks> => async () => ok(await readKnownBooks(books));
  const [booksJob, setBooksJob] = useState(newBooksJob);
  const known = useJob(booksJob);
  const knownBooks = valueOf(known.result);

  const { sheets, ...read } = useSheets(file);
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
  const problems = [known, planned].flatMap(({ result }) => (result ? problemsOf(result) : []));
  const choose = (chosen: Partial<PreviewSettings>): void => setSettings({ ...settings, ...chosen });
  const choices = sheets && layout ? layoutChoices(sheets, layout, settings, choose) : [];
  return {
    addUp,
    choose,
    layout,
    plan: valueOf(planned.result),
    problems: [...read.problems, ...problems],
    choices: [...choices, ...read.choices],
    done: layout && planned.rows / layout.lists.reduce((rows, { lines }) => rows + lines.length, 1),
    readBooksAgain: () => setBooksJob(newBooksJob),
  };
}
