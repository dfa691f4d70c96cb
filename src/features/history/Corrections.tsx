import type { ReactElement } from 'react';
import { inOneLine } from '@/i18n/bidi';
import { describeDue, describeEntry, undoneLabel } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Section } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';
import { Muted } from '@/ui/text';
import { listCorrections, type RecordHead } from '@/data/records/records';

/** Every later entry that changed the record. The undoing opens, since its own date can need correcting. */
export function Corrections({ head }: { head: RecordHead }): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: changes = [] } = useRead(listCorrections, head.id);
  const { undoing } = head;
  if (changes.length === 0 && !undoing) return null;

  function titleAt(index: number): string {
    const { newDay, dueOn } = changes[index]!;
    if (newDay === null) return inOneLine(t('common.kind.dueChange'), describeDue(dueOn ?? ''));
    const before = changes.slice(0, index).flatMap((change) => change.newDay ?? []);
    return t('history.redate.moved', { from: before.at(-1) ?? head.firstDay, to: newDay });
  }
  return (
    <Section inset title={t('history.corrections')}>
      {changes.map((change, index) => (
        <Row key={change.id} whole title={titleAt(index)} detail={change.reason}>
          <Muted variant="bodySmall">{describeEntry(change)}</Muted>
        </Row>
      ))}
      {undoing && (
        <Row
          title={undoneLabel(head.kind)}
          detail={undoing.reason}
          onPress={() => navigation.push('Record', { id: undoing.id })}
        >
          <Muted variant="bodySmall">{describeEntry(undoing)}</Muted>
        </Row>
      )}
    </Section>
  );
}
