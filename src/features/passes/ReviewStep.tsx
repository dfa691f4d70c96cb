import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getBusiness } from '@/data/business';
import { nextNumber } from '@/data/series';
import type { Db } from '@/data/store';
import type { Letterhead } from '@/domain/business';
import { utcOffsetAt } from '@/domain/day';
import type { DocumentLink, StoreDocument } from '@/domain/document';
import type { DraftKind } from '@/domain/draft';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import { Banner } from '@/ui/Banner';
import { useRead } from '@/ui/books/reads';
import { ClockWarning } from '@/ui/ClockWarning';
import { Loaded } from '@/ui/states';
import { Figure, Muted } from '@/ui/text';

import type { UnknownCode } from '../lines/useLineScans';
import { DocumentPreview } from '../printing/DocumentPreview';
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
}

export function ReviewStep({ kind, checked, replaces, unknown }: Props): ReactElement {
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
  const facts = [
    header.partyName,
    describeVehicle(header.vehicleNo),
    t('common.lines', { count: lines.length }),
  ];
  return (
    <Loaded read={heading}>
      {() =>
        unissued && (
          <>
            <View>
              <Figure variant="headlineSmall">{unissued.number}</Figure>
              <Muted variant="bodySmall">{t(`passes.${kind}.provisional`)}</Muted>
            </View>
            <Figure>{inOneLine(...facts)}</Figure>
            <ClockWarning />
            {unknown.length > 0 && (
              <Banner
                tone="amber"
                text={t('passes.lines.leftOut', { codes: unknown.map(({ code }) => code).join(', ') })}
              />
            )}
            <FirstLines lines={lines} />
            <DocumentPreview document={unissued} />
          </>
        )
      }
    </Loaded>
  );
}
