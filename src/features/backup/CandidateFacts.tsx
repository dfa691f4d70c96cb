import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { formatDateTime, formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Banner } from '@/ui/layout/Banner';
import { Section } from '@/ui/layout/layout';
import { Facts, Muted } from '@/ui/text';

import type { Candidate } from './candidate';
import { describeFinding } from './finding-words';

const timeOf = (at: number | null): string | null => (at === null ? null : formatDateTime(at));

function lossesInWords({
  business,
  records,
  first,
  last,
  movements,
  items,
}: NonNullable<Candidate['replaces']>): string[] {
  const sentences: string[] = [t('backup.confirm.replaces', { business })];
  if (records > 0) sentences.push(t('backup.confirm.lostDocuments', { count: records, first, last }));
  if (movements > 0) sentences.push(t('backup.confirm.lostMovements', { count: movements }));
  if (items > 0) sentences.push(t('backup.confirm.lostItems', { count: items }));
  return sentences;
}

/** What a backup holds, and what restoring it would cost. */
export function CandidateFacts({ candidate }: { candidate: Candidate }): ReactElement {
  const {
    summary,
    snapshot,
    replaces,
    findings: [finding],
  } = candidate;
  return (
    <>
      <Section title={t('backup.confirm.holds')}>
        <Facts
          facts={[
            [t('backup.confirm.business'), summary.business],
            [t(snapshot ? 'backup.confirm.taken' : 'backup.confirm.made'), timeOf(candidate.madeAt)],
            [t('backup.confirm.lastNumber'), summary.lastPass],
            [t('backup.confirm.lastEntry'), timeOf(summary.lastEntryAt)],
            [t('backup.confirm.items'), formatNumber(summary.items)],
            [t('backup.confirm.passes'), formatNumber(summary.passes)],
            [t('backup.confirm.others'), formatNumber(summary.otherRecords)],
          ]}
        />
        {finding && (
          <Banner tone="red" text={t('backup.confirm.disagrees', { finding: describeFinding(finding) })} />
        )}
      </Section>
      {replaces && (
        <Section title={t('backup.confirm.lost')}>
          {lossesInWords(replaces).map((sentence) => (
            <Text key={sentence} variant="bodyLarge">
              {sentence}
            </Text>
          ))}
          <Muted>{t('backup.confirm.safetyCopy')}</Muted>
        </Section>
      )}
    </>
  );
}
