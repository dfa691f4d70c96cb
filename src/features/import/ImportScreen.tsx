import { useState, type ComponentType, type ReactElement } from 'react';

import type { Imported } from '@/data/import/import';
import type { Finding } from '@/domain/import/findings';
import { inMegabytes, MAX_FILE_BYTES, MAX_ITEM_ROWS } from '@/domain/import/limits';
import { ok, type Problem } from '@/domain/problem';
import { t } from '@/i18n/t';
import { pickFile } from '@/platform/exchange/files';
import { Button } from '@/ui/controls/Button';
import { attempt } from '@/ui/hooks/useAction';
import { Problems } from '@/ui/layout/Banner';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/layout/states';

import { ImportDone } from './ImportDone';
import type { PreviewProps } from './PreviewFrame';

type Stage =
  | { at: 'start'; problems?: Problem[] }
  | { at: 'preview'; file: PreviewProps['file']; Preview: ComponentType<PreviewProps>; turn: number }
  | { at: 'done'; imported: Imported; findings: readonly Finding[] };

export const ImportScreen = (): ReactElement => <Import ofParties={false} />;
export const ImportPartiesScreen = (): ReactElement => <Import ofParties />;

function Import({ ofParties }: { ofParties: boolean }): ReactElement {
  const [stage, setStage] = useState<Stage>({ at: 'start' });

  async function choose(): Promise<void> {
    const next = await attempt<Stage | null>(async () => {
      const picked = await pickFile({ maxBytes: MAX_FILE_BYTES });
      if (!picked.ok) return picked;
      if (!picked.value) return ok(null);
      // The parsers and the words of ten languages load only now.
      const Preview = ofParties
        ? (await import('./PartyPreview')).PartyPreview
        : (await import('./ImportPreview')).ImportPreview;
      return ok({
        at: 'preview',
        file: picked.value,
        Preview,
        turn: stage.at === 'preview' ? stage.turn + 1 : 0,
      });
    });
    if (!next.ok) setStage({ at: 'start', problems: next.problems });
    else if (next.value) setStage(next.value);
  }

  if (stage.at === 'done')
    return <ImportDone {...stage} ofParties={ofParties} onChoose={() => void choose()} />;
  if (stage.at === 'preview') {
    return (
      <stage.Preview
        key={stage.turn}
        file={stage.file}
        onChoose={() => void choose()}
        onDone={(imported, findings) => setStage({ at: 'done', imported, findings })}
      />
    );
  }
  const limits = t('importing.intro.limits', { rows: MAX_ITEM_ROWS, megabytes: inMegabytes(MAX_FILE_BYTES) });
  return (
    <Screen
      title={t(ofParties ? 'importing.parties.title' : 'importing.title')}
      footer={
        <Button
          grow
          kind="main"
          icon="folder-open-outline"
          label={t('importing.choose')}
          onPress={() => void choose()}
        />
      }
    >
      <Problems problems={stage.problems ?? []} />
      <EmptyState
        icon="file-import-outline"
        title={t('importing.intro.title')}
        body={`${t('importing.intro.body')}\n\n${limits}`}
      />
    </Screen>
  );
}
