import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { IconButton } from '@/ui/controls/IconButton';
import { Tag } from '@/ui/controls/Tag';
import { Row } from '@/ui/layout/Row';

interface Props {
  name: string;
  /** How many items use it. Only an unused entry offers Delete. */
  items: number;
  detail?: string;
  /** Left out for a built-in unit. */
  actions?: { editLabel: string; onEdit(): void; onDelete(): void };
}

/** A category or a unit in its list. */
export function EntryRow({ name, items, detail, actions }: Props): ReactElement {
  const use = items > 0 ? t('common.items', { count: items }) : t('inventory.unused');
  return (
    <Row
      title={name}
      detail={inOneLine(use, detail)}
      end={
        actions ? (
          <View style={styles.actions}>
            {items === 0 && (
              <IconButton
                icon="delete-outline"
                label={t('inventory.deleteNamed', { name })}
                onPress={actions.onDelete}
              />
            )}
            <IconButton icon="pencil-outline" label={actions.editLabel} onPress={actions.onEdit} />
          </View>
        ) : (
          <Tag label={t('inventory.units.builtIn')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
