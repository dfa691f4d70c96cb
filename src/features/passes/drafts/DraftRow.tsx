import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SavedDraft } from '@/data/records/drafts';
import { KINDS } from '@/domain/records/kinds';
import { inOneLine } from '@/i18n/bidi';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import { useAppNavigation } from '@/routes';
import { IconButton } from '@/ui/controls/IconButton';
import { Tag } from '@/ui/controls/Tag';
import { Row } from '@/ui/layout/Row';
import { Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

const FLOW_SCREENS = { pass: 'NewPass', inward: 'NewInward', transfer: 'NewTransfer' } as const;

export function DraftRow({ draft, onDiscard }: { draft: SavedDraft; onDiscard(): void }): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { token, kind, content } = draft;
  const party =
    content.header.partyName.trim() ||
    t(KINDS[kind].betweenStores ? 'passes.transfer.title' : 'passes.drafts.unnamed');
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
          onPress={() => navigation.navigate(FLOW_SCREENS[kind], { draftToken: token })}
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  words: { flex: 1 },
  discard: { justifyContent: 'center', paddingEnd: space.xs, borderBottomWidth: StyleSheet.hairlineWidth },
});
