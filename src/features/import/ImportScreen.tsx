import { useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Imported } from '@/data/import/import';
import type { Finding, FindingKind } from '@/domain/import/findings';
import { MAX_FILE_BYTES, MAX_ITEM_ROWS, MB } from '@/domain/import/limits';
import type { Problem } from '@/domain/problem';
import { t } from '@/i18n/t';
import { pickFile } from '@/platform/exchange/files';
import { useAppNavigation } from '@/routes';
import { Button } from '@/ui/controls/Button';
import { attempt } from '@/ui/hooks/useAction';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { Problems } from '@/ui/layout/Banner';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/layout/states';

import { FindingLinks, FindingList } from './Findings';
import type { PreviewProps } from './PreviewFrame';

/** What a list holds, and how its import begins and ends. */
export interface Subject {
  title: 'importing.title' | 'importing.parties.title';
  summary: 'importing.done.body' | 'importing.parties.done';
  leaveLabel: 'importing.done.inventory' | 'importing.parties.back';
  leave(navigation: ReturnType<typeof useAppNavigation>): void;
  /** The parsers and the words of ten languages load only once a file is picked. */
  loadPreview(): Promise<ComponentType<PreviewProps>>;
}

type Done = { at: 'done'; imported: Imported; findings: readonly Finding[] };
type Stage =
  | { at: 'start'; problems: Problem[] }
  | { at: 'preview'; file: PreviewProps['file']; Preview: ComponentType<PreviewProps>; turn: number }
  | Done;

const ITEMS: Subject = {
  title: 'importing.title',
  summary: 'importing.done.body',
  leaveLabel: 'importing.done.inventory',
  leave: (navigation) => navigation.popTo('Home', { screen: 'Inventory' }),
  loadPreview: async () => (await import('./ImportPreview')).ImportPreview,
};

export const ImportScreen = (): ReactElement => <Import {...ITEMS} />;

export function Import(subject: Subject): ReactElement {
  const [stage, setStage] = useState<Stage>({ at: 'start', problems: [] });

  async function pick(): Promise<void> {
    const turn = stage.at === 'preview' ? stage.turn + 1 : 0;
    const next = await attempt(async () => {
      const picked = await pickFile({ maxBytes: MAX_FILE_BYTES });
      if (picked.ok && picked.value)
        setStage({ at: 'preview', file: picked.value, Preview: await subject.loadPreview(), turn });
      return picked;
    });
    if (!next.ok) setStage({ at: 'start', problems: next.problems });
  }
  const choose = (): void => void pick();
  const finish: PreviewProps['onDone'] = (imported, findings) => setStage({ at: 'done', imported, findings });

  if (stage.at === 'done') return <ImportDone {...stage} subject={subject} onChoose={choose} />;
  if (stage.at === 'preview')
    return <stage.Preview key={stage.turn} file={stage.file} onChoose={choose} onDone={finish} />;
  const limits = t('importing.intro.limits', { rows: MAX_ITEM_ROWS, megabytes: MAX_FILE_BYTES / MB });
  return (
    <Screen
      title={t(subject.title)}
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

/** The lists stay within reach, since the refused rows are still to be dealt with. */
function ImportDone(props: Done & { subject: Subject; onChoose(): void }): ReactElement {
  const { imported, findings, subject, onChoose } = props;
  const navigation = useAppNavigation();
  const [list, setList] = useState<FindingKind | null>(null);
  useAnnouncement(t('importing.done.title'));
  if (list) return <FindingList kind={list} findings={findings} onBack={() => setList(null)} />;
  return (
    <Screen
      title={t(subject.title)}
      body="rows"
      footer={
        <Button grow kind="main" label={t(subject.leaveLabel)} onPress={() => subject.leave(navigation)} />
      }
    >
      <View>
        <EmptyState
          icon="check-circle-outline"
          title={t('importing.done.title')}
          body={t(subject.summary, { ...imported })}
        >
          <Button label={t('importing.chooseAnother')} onPress={onChoose} />
        </EmptyState>
      </View>
      {imported.records.map(({ id, storeName }) => (
        <Row
          key={id}
          icon="undo"
          title={t('importing.done.record')}
          detail={storeName}
          onPress={() => navigation.push('Record', { id })}
        />
      ))}
      <FindingLinks findings={findings} onOpen={setList} />
    </Screen>
  );
}
