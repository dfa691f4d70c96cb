import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listDrafts, type SavedDraft } from '@/data/drafts';
import { inOneLine } from '@/i18n/bidi';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import { useRead } from '@/ui/books/reads';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Tag } from '@/ui/Tag';
import { Muted } from '@/ui/text';
import { FORM_WIDTH, space, useColors } from '@/ui/theme';

import { useAppNavigation } from '../routes';
import { DiscardDraftDialog } from './DiscardDraftDialog';

function DraftRow({ draft, onDiscard }: { draft: SavedDraft; onDiscard(): void }): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { token, kind, content } = draft;
  const party = content.header.partyName.trim() || t('passes.drafts.unnamed');
  const facts = [
    t(`common.kind.${kind}`),
    describeVehicle(content.header.vehicleNo),
    t('common.lines', { count: content.lines.length }),
  ];
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Row
          title={party}
          detail={inOneLine(...facts)}
          end={content.replaces && <Tag label={t('passes.drafts.reissue')} />}
          onPress={() =>
            navigation.navigate(kind === 'pass' ? 'NewPass' : 'NewInward', { draftToken: token })
          }
        >
          <Muted variant="bodySmall">{formatDateTime(draft.updatedAt)}</Muted>
        </Row>
      </View>
      <View style={[styles.discard, { borderColor: colors.outlineVariant }]}>
        <IconButton
          icon="delete-outline"
          label={t('passes.drafts.discardNamed', { party })}
          onPress={onDiscard}
        />
      </View>
    </View>
  );
}

export function DraftsScreen(): ReactElement {
  const [discarding, setDiscarding] = useState<string | null>(null);
  const close = (): void => setDiscarding(null);
  return (
    <Screen title={t('passes.drafts.title')} body="fill">
      <Loaded read={useRead(listDrafts)}>
        {(drafts) =>
          drafts.length === 0 ? (
            <EmptyState
              icon="file-check-outline"
              title={t('passes.drafts.none')}
              body={t('passes.drafts.noneHelp')}
            />
          ) : (
            <FlashList
              data={drafts}
              keyExtractor={(draft) => draft.token}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => <DraftRow draft={item} onDiscard={() => setDiscarding(item.token)} />}
            />
          )
        }
      </Loaded>
      {discarding && <DiscardDraftDialog token={discarding} onDiscarded={close} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', width: '100%', maxWidth: FORM_WIDTH, alignSelf: 'center' },
  words: { flex: 1 },
  discard: { justifyContent: 'center', paddingEnd: space.xs, borderBottomWidth: StyleSheet.hairlineWidth },
});
