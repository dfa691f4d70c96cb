import { useState, type ReactElement } from 'react';

import { takeSnapshot } from '@/common/books/snapshots';
import { saveParties } from '@/data/parties/party-edits';
import type { FindingKind } from '@/domain/import/findings';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useAction } from '@/ui/hooks/useAction';
import { Row } from '@/ui/layout/Row';

import { FindingLinks, FindingList } from '../Findings';
import { PlanCounts } from '../PlanCounts';
import { PreviewFrame, type PreviewProps } from '../PreviewFrame';
import { usePartyPreview } from './usePartyPreview';

const FIRST_PARTIES = 3;

export function PartyPreview({ onDone, ...source }: PreviewProps): ReactElement {
  const books = useBooks();
  const [list, setList] = useState<FindingKind | null>(null);
  const { plan, ...reading } = usePartyPreview(source.file);
  const parties = [...(plan?.parties.values() ?? [])];
  const save = useAction(async () => {
    const kept = await takeSnapshot(books, 'import');
    const saved = kept.ok ? await books.write(saveParties, parties) : kept;
    if (saved.ok && plan)
      onDone(
        { added: plan.counts.new, updated: plan.counts.updated, adjusted: 0, records: [] },
        plan.findings,
      );
    return saved;
  });

  if (plan && list) return <FindingList kind={list} findings={plan.findings} onBack={() => setList(null)} />;
  const title = t('importing.parties.title');
  return (
    <PreviewFrame
      {...source}
      {...reading}
      title={title}
      action={{ label: title, disabled: parties.length === 0 || save.busy, onPress: () => void save.run() }}
    >
      {plan && (
        <>
          <PlanCounts counts={plan.counts} findings={plan.findings} />
          {parties.slice(0, FIRST_PARTIES).map(({ name, company, phone, address, taxId }, at) => (
            <Row key={at} title={name} detail={inOneLine(company, phone, address, taxId)} />
          ))}
          <FindingLinks findings={plan.findings} onOpen={setList} />
        </>
      )}
    </PreviewFrame>
  );
}
