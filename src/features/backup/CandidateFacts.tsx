import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native-paper';

import type { Losses } from '@/data/backup/compare';
import { currentCounters, type Numbering } from '@/domain/backup/numbering';
import { recordNumber } from '@/domain/records/series';
import { inOneLine } from '@/i18n/bidi';
import { formatDateTime, formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Banner } from '@/ui/layout/Banner';
import { Section } from '@/ui/layout/layout';
import { Facts, Muted } from '@/ui/text';

import type { Candidate } from './candidate';
import { describeFinding } from './finding-words';
import { Findings } from './Findings';

const timeOf = (at: number | null): string | null => (at === null ? null : formatDateTime(at));

export function WhatItHolds({
  candidate,
  children,
}: {
  candidate: Candidate;
  children: ReactNode;
}): ReactElement {
  const { summary, source, findings, isRescued } = candidate;
  return (
    <Section title={t('backup.confirm.holds')}>
      {isRescued && <Banner tone="red" text={t('backup.confirm.rescued')} />}
      <Facts
        facts={[
          [t('backup.confirm.business'), summary.business],
          [t(source === 'file' ? 'backup.confirm.made' : 'backup.confirm.taken'), timeOf(candidate.madeAt)],
          [t('backup.confirm.lastNumber'), summary.lastPass],
          [t('backup.confirm.lastEntry'), timeOf(summary.lastEntryAt)],
          [t('backup.confirm.items'), formatNumber(summary.items)],
          [t('backup.confirm.passes'), formatNumber(summary.passes)],
          [t('backup.confirm.others'), formatNumber(summary.otherRecords)],
        ]}
      />
      {findings.length > 0 && <Banner tone="red" text={t('backup.confirm.disagrees')} />}
      <Findings findings={findings.map(describeFinding)} />
      {children}
    </Section>
  );
}

function lossesInWords({
  records,
  first,
  last,
  movements,
  otherEntries,
  items,
  drafts,
  counts,
}: Losses): string[] {
  return [
    records > 0 && t('backup.confirm.lostRecords', { count: records, first, last }),
    movements > 0 && t('backup.confirm.lostMovements', { count: movements }),
    otherEntries > 0 && t('backup.confirm.lostOthers', { entries: otherEntries }),
    items > 0 && t('backup.confirm.lostItems', { count: items }),
    drafts > 0 && t('backup.confirm.lostDrafts', { count: drafts }),
    counts > 0 && t('backup.confirm.lostCounts', { count: counts }),
  ].flatMap((sentence): string | never[] => sentence || []);
}

function lastNumbers({ series }: Numbering): string {
  const used = currentCounters(series).filter(({ highest }) => highest > 0);
  return inOneLine(...used.map((counter) => recordNumber(counter, counter.highest)));
}

export function WhatIsLost({
  candidate: { replaces, losses },
}: {
  candidate: Candidate;
}): ReactElement | null {
  if (!replaces) return null;
  const [business, numbers] = [replaces.business, lastNumbers(replaces)];
  const sentences = [
    t('backup.confirm.replaces', { business }),
    ...(losses ? lossesInWords(losses) : [t('backup.confirm.notCompared', { numbers })]),
  ];
  return (
    <Section title={t('backup.confirm.lost')}>
      {sentences.map((sentence) => (
        <Text key={sentence} variant="bodyLarge">
          {sentence}
        </Text>
      ))}
      <Muted>{t('backup.confirm.safetyCopy')}</Muted>
    </Section>
  );
}
