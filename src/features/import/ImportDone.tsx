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

import { FindingLinks } from './FindingLinks';
import { FindingList } from './FindingList';

interface Props {
  ofParties: boolean;
  imported: Imported;
  findings: readonly Finding[];
  onChoose(): void;
}

/** The lists stay within reach, since the refused rows are still to be dealt with. */
export function ImportDone({ ofParties, imported, findings, onChoose }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [list, setList] = useState<FindingKind | null>(null);
  useAnnouncement(t('importing.done.title'));
  if (list) return <FindingList kind={list} findings={findings} onBack={() => setList(null)} />;
  return (
    <Screen
      title={t(ofParties ? 'importing.parties.title' : 'importing.title')}
      body="rows"
      footer={
        <Button
          grow
          kind="main"
          label={t(ofParties ? 'importing.parties.back' : 'importing.done.inventory')}
          onPress={() =>
            ofParties ? navigation.goBack() : navigation.popTo('Home', { screen: 'Inventory' })
          }
        />
      }
    >
      <View>
        <EmptyState
          icon="check-circle-outline"
          title={t('importing.done.title')}
          body={t(ofParties ? 'importing.parties.done' : 'importing.done.body', { ...imported })}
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
