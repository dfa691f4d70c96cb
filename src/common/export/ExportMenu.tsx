import { useEffect, useRef, useState, type ComponentProps, type ReactElement } from 'react';

import type { Watcher } from '@/domain/pace';
import { ok, type Problem, type Result } from '@/domain/problem';
import { t } from '@/i18n/t';
import type { Delivery } from '@/platform/exchange/handover';
import { shareFile } from '@/platform/exchange/share';
import type { Table } from '@/spreadsheets/table';
import type { TableFormat } from '@/spreadsheets/table-file';
import { Button } from '@/ui/controls/Button';
import { attempt, useAction } from '@/ui/hooks/useAction';
import { Problems } from '@/ui/layout/Banner';
import { Progress } from '@/ui/layout/states';
import { ActionMenu, type MenuChoice } from '@/ui/overlays/ActionMenu';
import { Dialog } from '@/ui/overlays/Dialog';
import { useNotify } from '@/ui/overlays/Notices';
import { useDialogWindow } from '@/ui/overlays/useDialogWindow';

interface Sheet {
  /** Of the file, without its extension, and of the sheet. */
  name: string;
  /** A function is called once a format has been chosen. */
  table: Table | (() => Table | Promise<Table>);
}

interface Props extends Sheet {
  /** Adds the two formats for a second table, which has a row for each line. */
  lines?: Sheet;
  /** Adds "Export PDF", which this makes. */
  pdf?: (watcher: Watcher) => Promise<Result<Delivery>>;
  /** More choices after the formats. */
  extra?: readonly MenuChoice[];
  /** The button's name, where "Export" would not say of what. */
  label?: string;
  anchor?: ComponentProps<typeof ActionMenu>['anchor'];
}

interface Job {
  rows: number;
  rowCount?: number;
  problems?: Problem[];
}

const FORMATS = [
  { format: 'csv', icon: 'file-delimited-outline' },
  { format: 'xlsx', icon: 'file-table-outline' },
] as const;

const TOO_LONG: readonly string[] = ['sheetTooLong', 'pdfTooLong', 'tooLongToPrint'];

/** An app-bar action that exports a table as CSV or XLSX, with progress and a way to stop. */
export function ExportMenu({ lines, pdf, extra = [], label, anchor, ...whole }: Props): ReactElement {
  const [chosen, setChosen] = useState<Sheet>(whole);
  const [job, setJob] = useState<Job>({ rows: 0 });
  const dialog = useDialogWindow();
  const notify = useNotify();
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  function close(): void {
    running.current?.abort();
    dialog.close();
  }

  const handOver = useAction(async (deliver: Delivery) => {
    const sent = await deliver();
    if (sent.ok && sent.value === 'saved') notify(t('printing.pdfSaved'));
    return sent;
  });

  async function start(format: TableFormat | NonNullable<Props['pdf']>, sheet: Sheet = whole): Promise<void> {
    const { name, table } = sheet;
    setChosen(sheet);
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    setJob({ rows: 0 });
    dialog.open();
    const made = await attempt<Delivery>(async () => {
      const source = typeof table === 'function' ? await table() : table;
      const onProgress = (rows: number): void => {
        if (!signal.aborted) setJob({ rows, rowCount: source.rowCount });
      };
      if (typeof format === 'function') return format({ signal, onProgress });
      const { tableFile } = await import('@/spreadsheets/table-file');
      const file = await tableFile(source, { name, format, signal, onProgress });
      return file.ok ? ok(() => shareFile(file.value)) : file;
    });
    if (signal.aborted) return;
    if (made.ok) dialog.closeThen(() => void handOver.run(made.value));
    else setJob({ rows: 0, problems: made.problems });
  }

  const choices = [
    ...FORMATS.map(({ format, icon }) => ({
      label: t(`exporting.${format}`),
      icon,
      onPress: () => void start(format),
    })),
    ...(lines ? FORMATS : []).map(({ format, icon }) => ({
      label: t(`history.everyLine.${format}`),
      icon,
      onPress: () => void start(format, lines),
    })),
    ...(pdf ? [{ label: t('exporting.pdf'), icon: 'file-pdf-box', onPress: () => void start(pdf) }] : []),
    ...extra,
  ];
  const offersCsv = job.problems?.some(({ code }) => TOO_LONG.includes(code));
  return (
    <>
      <ActionMenu
        label={label ?? t('exporting.menu')}
        icon="export-variant"
        choices={choices}
        anchor={anchor}
      />
      <Dialog
        {...dialog.props}
        title={chosen.name}
        working
        onClose={close}
        actions={
          <>
            <Button grow label={t('common.cancel')} onPress={close} />
            {offersCsv && (
              <Button grow kind="main" label={t('exporting.csv')} onPress={() => void start('csv', chosen)} />
            )}
          </>
        }
      >
        {job.problems ? (
          <Problems problems={job.problems} />
        ) : (
          <Progress
            label={t('exporting.progress', { count: job.rows })}
            done={job.rowCount ? job.rows / job.rowCount : undefined}
          />
        )}
      </Dialog>
    </>
  );
}
