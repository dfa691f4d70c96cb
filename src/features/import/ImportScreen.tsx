import { useState, type ComponentType, type ReactElement } from 'react';

import type { Imported } from '@/data/import/import';
import type { Finding } from '@/domain/import/findings';
import { inMegabytes, MAX_FILE_BYTES, MAX_ITEM_ROWS } from '@/domain/import/limits';
import type { Problem } from '@/domain/problem';
import { t } from '@/i18n/t';
import { pickFile } from '@/platform/exchange/files';
import { Button } from '@/ui/controls/Button';
import { attempt } from '@/ui/hooks/useAction';
import { Problems } from '@/ui/layout/Banner';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/layout/states';

import { ImportDone, type Ending } from './ImportDone';
import type { PreviewProps } from './PreviewFrame';

/** What a list holds, and how its import begins and ends. */
export interface Subject extends Ending {
  /** The parsers and the words of ten languages load only once a file is picked. */
  loadPreview(): Promise<ComponentType<PreviewProps>>;
}

type Stage =
  | { at: 'start'; problems: Problem[] }
  | { at: 'preview'; file: PreviewProps['file']; Preview: ComponentType<PreviewProps>; turn: number }
  | { at: 'done'; imported: Imported; findings: readonly Finding[] };

const ITEMS: Subject = {
  title: 'importing.title',
  summary: 'importing.done.body',
  leaveLabel: 'importing.done.inventory',
  leave: (navigation) => navigation.popTo('Home', { screen: 'Inventory' }),
  loadPreview: async () => (await import('./ImportPreview')).ImportPreview,
};

export const ImportScreen = (): ReactElement => <Import {...ITEMS} />;

export function Import({ loadPreview, ...ending }: Subject): ReactElement {
  const [stage, setStage] = useState<Stage>({ at: 'start', problems: [] });

  async function pick(): Promise<void> {
    const turn = stage.at === 'preview' ? stage.turn + 1 : 0;
    const next = await attempt(async () => {
      const picked = await pickFile({ maxBytes: MAX_FILE_BYTES });
      if (picked.ok && picked.value)
        setStage({ at: 'preview', file: picked.value, Preview: await loadPreview(), turn });
      return picked;
    });
    if (!next.ok) setStage({ at: 'start', problems: next.problems });
  }
  const choose = (): void => void pick();
  const finish: PreviewProps['onDone'] = (imported, findings) => setStage({ at: 'done', imported, findings });

  if (stage.at === 'done') return <ImportDone {...stage} {...ending} onChoose={choose} />;
  if (stage.at === 'preview')
    return <stage.Preview key={stage.turn} file={stage.file} onChoose={choose} onDone={finish} />;
  const limits = t('importing.intro.limits', { rows: MAX_ITEM_ROWS, megabytes: inMegabytes(MAX_FILE_BYTES) });
  return (
    <Screen
      title={t(ending.title)}
      footer={
        <Button grow kind="main" icon="folder-open-outline" label={t('importing.choose')} onPress={choose} />
      }
    >
      <Problems problems={stage.problems} />
      <EmptyState
        icon="file-import-outline"
        title={t('importing.intro.title')}
        body={`${t('importing.intro.body')}\n\n${limits}`}
      />
    </Screen>
  );
}
