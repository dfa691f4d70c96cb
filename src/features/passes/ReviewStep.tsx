import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { getBusiness } from '@/data/business';
import { nextNumber } from '@/data/series';
import type { Db } from '@/data/store';
import type { Letterhead } from '@/domain/business';
import { utcOffsetAt } from '@/domain/day';
import type { DocumentLink, StoreDocument } from '@/domain/document';
import type { DraftKind } from '@/domain/draft';
import { documentFacts } from '@/features/history/document-facts';
import type { UnknownCode } from '@/features/lines/useLineScans';
import { DocumentPreview } from '@/features/printing/DocumentPreview';
import { t } from '@/i18n/t';
import { Banner } from '@/ui/Banner';
import { useRead } from '@/ui/books/reads';
import { usePanes } from '@/ui/breakpoints';
import { ClockWarning } from '@/ui/ClockWarning';
import { TwoPanes } from '@/ui/layout';
import { Page } from '@/ui/Page';
import { Loaded } from '@/ui/states';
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
  replaces: DocumentLink | null;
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
    (): StoreDocument | null | undefined =>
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
      <Facts facts={documentFacts(unissued)} />
    </>
  );
  const preview = <DocumentPreview document={unissued} />;
  return twoPane ? (
    <TwoPanes list={<Page tabIndex={0}>{summary}</Page>} detail={<Page>{preview}</Page>} />
  ) : (
    <Page>
      {summary}
      {preview}
    </Page>
  );
}
