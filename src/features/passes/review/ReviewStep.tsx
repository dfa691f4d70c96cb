import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SameDocumentWarning } from '@/common/parties/SameDocumentWarning';
import { RecordPreview } from '@/common/printing/RecordPreview';
import { ClockWarning } from '@/common/records/ClockWarning';
import type { Answering } from '@/common/records/Question';
import { recordFacts } from '@/common/records/record-facts';
import type { Db } from '@/data/books/books';
import type { Crossing } from '@/data/records/crossing';
import { nextNumber } from '@/data/records/series';
import { getBusiness } from '@/data/settings/business';
import type { Letterhead } from '@/domain/business';
import { LateNotes } from '@/common/records/LateNotes';
import { PartyAndVehicle } from '@/common/records/PartyAndVehicle';
import { totalValues } from '@/printouts/records/challan-words';
import { unissuedRecord } from '@/printouts/records/unissued';
import { describeDue } from '@/i18n/record-words';
import type { CrossingKind } from '@/domain/records/draft';
import type { RecordLink } from '@/domain/records/record';
import { inOneLine } from '@/i18n/bidi';
import type { UnknownCode } from '@/domain/scanning/code';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Banner } from '@/ui/layout/Banner';
import { usePanes } from '@/ui/layout/breakpoints';
import { TwoPanes } from '@/ui/layout/layout';
import { Page } from '@/ui/layout/Page';
import { Loaded } from '@/ui/layout/states';
import { Facts, Figure, Muted } from '@/ui/text';

import { FirstLines } from './FirstLines';
import { wordsFor } from '../header/header-values';
import { ReissueQuestion } from './ReissueQuestion';
import type { Answers } from '../useFlow';

interface Heading {
  number: string;
  letterhead: Letterhead;
}

async function readHeading(db: Db, kind: CrossingKind | 'returnable'): Promise<Heading | null> {
  const letterhead = await getBusiness(db);
  return letterhead && { letterhead, number: await nextNumber(db, kind) };
}

interface Props {
  kind: CrossingKind;
  checked: Crossing;
  replaces: RecordLink | null;
  answers: Answers;
  onAnswer(answers: Answers): void;
  unknown: readonly UnknownCode[];
  /** Stands above the summary. */
  notice: ReactNode;
}

export const ReviewStep = memo(function ReviewStep({
  kind,
  checked,
  replaces,
  answers,
  onAnswer,
  unknown,
  notice,
}: Props): ReactElement {
  const { twoPane } = usePanes();
  const heading = useRead(readHeading, checked.dueOn === null ? kind : 'returnable');
  const [enteredAt] = useState(Date.now);
  const { lines, dueOn, day } = checked;
  const unissued = useMemo(
    () => heading.data && unissuedRecord({ ...checked, ...heading.data, kind, enteredAt, replaces }),
    [heading.data, checked, kind, enteredAt, replaces],
  );
  if (!unissued) return <Loaded read={heading}>{() => null}</Loaded>;

  const order: Answering = {
    answer: answers.beforeCount,
    onAnswer: (beforeCount) => onAnswer({ beforeCount }),
  };
  const totals = totalValues(unissued, t).map(({ label, value }): [string, string] => [label, value]);
  // Every fact is shown at reading size, since a suggestion fills some in out of sight.
  const summary = (
    <>
      {notice}
      <View>
        <Figure variant="headlineSmall">{unissued.number}</Figure>
        <Muted variant="bodySmall">{t(`passes.${wordsFor(kind)}.provisional`)}</Muted>
      </View>
      <ClockWarning />
      {kind === 'inward' && <SameDocumentWarning header={checked} />}
      {checked.late && (
        <>
          <Banner tone="plain" icon="history" text={t('passes.late', { day })} />
          <LateNotes
            itemIds={lines.flatMap(({ itemId }) => itemId ?? [])}
            day={day}
            storeId={checked.storeId}
            toStoreId={checked.toStoreId ?? undefined}
            {...order}
          />
        </>
      )}
      {replaces && !checked.late && <ReissueQuestion mistaken={replaces} reissue={checked} {...order} />}
      {unknown.length > 0 && (
        <Banner
          tone="amber"
          text={t('passes.lines.leftOut', { codes: unknown.map(({ code }) => code).join(', ') })}
        />
      )}
      <PartyAndVehicle header={checked} />
      {dueOn !== null && <Muted>{inOneLine(t('passes.header.returnable'), describeDue(dueOn))}</Muted>}
      <FirstLines lines={lines} />
      <Facts facts={[...totals, ...recordFacts(unissued)]} />
    </>
  );
  const preview = <RecordPreview record={unissued} />;
  return twoPane ? (
    <TwoPanes list={<Page tabIndex={0}>{summary}</Page>} detail={<Page>{preview}</Page>} />
  ) : (
    <Page>
      {summary}
      {preview}
    </Page>
  );
});
