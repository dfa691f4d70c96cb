import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { kindName } from '@/common/records/record-facts';
import { recordName } from '@/i18n/record-words';
import { Figure, Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { useRecordParts } from './useRecordParts';

/** The record beside the list on a tablet. */
export function RecordPane({ id }: { id: number }): ReactElement {
  const { head, menu, body } = useRecordParts(id);
  return (
    <>
      {head && (
        <View style={styles.head}>
          <View style={styles.titles}>
            <Figure variant="headlineSmall" role="heading">
              {recordName(head)}
            </Figure>
            {head.number !== '' && <Muted>{kindName(head)}</Muted>}
          </View>
          {menu}
        </View>
      )}
      {body}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', paddingTop: space.md, paddingStart: space.lg, paddingEnd: space.xs },
  titles: { flex: 1 },
});
