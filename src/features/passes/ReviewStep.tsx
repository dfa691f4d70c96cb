import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { UnknownCode } from '@/common/lines/useLineScans';
import { RecordPreview } from '@/common/printing/RecordPreview';
import { ClockWarning } from '@/common/records/ClockWarning';
import { recordFacts } from '@/common/records/record-facts';
import type { Db } from '@/data/books/books';
import { nextNumber } from '@/data/records/series';
import { getBusiness } from '@/data/settings/business';
import type { Letterhead } from '@/domain/business';
import { utcOffsetAt } from '@/domain/day';
import type { DraftKind } from '@/domain/records/draft';
import type { RecordLink, BookRecord } from '@/domain/records/record';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Banner } from '@/ui/layout/Banner';
import { usePanes } from '@/ui/layout/breakpoints';
import { TwoPanes } from '@/ui/layout/layout';
import { Page } from '@/ui/layout/Page';
import { Loaded } from '@/ui/layout/states';
import { Facts, Figure, Muted } from '@/ui/text';

import { FirstLines } from './FirstLines';
import type { Checked } from './useFlow';

interface Heading {
  number: string;
  letterhead: Letterhead;
}

async function readHeading(db: Db, kind: DraftKind): Promise<Heading | null> {
  const letterhead = await getBusiness(db);
  return letterhead && { letterhead, number: await nextNumber(db, kind) };
}

interface Props {
  kind: DraftKind;
  checked: Checked;
  replaces: RecordLink | null;
  unknown: readonly UnknownCode[];
  /** Stands above the summary. */
  notice: ReactNode;
}

export function ReviewStep({ kind, checked, replaces, unknown, notice }: Props): ReactElement {
  const { twoPane } = usePanes();
  const heading = useRead(readHeading, kind);
  const [issuedAt] = useState(Date.now);
  const { header, lines } = checked;
  const unissued = useMemo(
    (): BookRecord | null | undefined =>
      heading.data && {
        ...header,
        ...heading.data,
        id: 0,
        kind,
        status: 'issued',
        issuedAt,
        utcOffset: utcOffsetAt(issuedAt),
        datedOn: null,
        cancelledAt: null,
        cancelReason: null,
        seal: null,
        lines,
        parent: null,
        replaces,
        replacedBy: null,
      },
    [heading.data, header, lines, kind, issuedAt, replaces],
  );
  if (!unissued) return <Loaded read={heading}>{() => null}</Loaded>;

  // Every fact is shown at reading size, since a suggestion fills some in out of sight.
  const summary = (
    <>
      {notice}
      <View>
        <Figure variant="headlineSmall">{unissued.number}</Figure>
        <Muted variant="bodySmall">{t(`passes.${kind}.provisional`)}</Muted>
      </View>
      <ClockWarning />
      {unknown.length > 0 && (
        <Banner
          tone="amber"
          text={t('passes.lines.leftOut', { codes: unknown.map(({ code }) => code).join(', ') })}
        />
      )}
      <FirstLines lines={lines} />
      <Facts facts={recordFacts(unissued)} />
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
}
