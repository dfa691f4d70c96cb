import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Imported } from '@/data/import/import';
import type { Finding, FindingKind } from '@/domain/import/findings';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Button } from '@/ui/controls/Button';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/layout/states';

import { FindingLinks, FindingList } from './Findings';

export interface Ending {
  title: 'importing.title' | 'importing.parties.title';
  summary: 'importing.done.body' | 'importing.parties.done';
  leaveLabel: 'importing.done.inventory' | 'importing.parties.back';
  leave(navigation: ReturnType<typeof useAppNavigation>): void;
}

interface Props extends Ending {
  imported: Imported;
  findings: readonly Finding[];
  onChoose(): void;
}

/** The lists stay within reach, since the refused rows are still to be dealt with. */
export function ImportDone({ imported, findings, onChoose, leave, ...words }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [list, setList] = useState<FindingKind | null>(null);
  useAnnouncement(t('importing.done.title'));
  if (list) return <FindingList kind={list} findings={findings} onBack={() => setList(null)} />;
  return (
    <Screen
      title={t(words.title)}
      body="rows"
      footer={<Button grow kind="main" label={t(words.leaveLabel)} onPress={() => leave(navigation)} />}
    >
      <View>
        <EmptyState
          icon="check-circle-outline"
          title={t('importing.done.title')}
          body={t(words.summary, { ...imported })}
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
