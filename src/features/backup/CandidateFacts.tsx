import type { ReactElement } from 'react';

import { formatDateTime, formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Banner } from '@/ui/Banner';
import { Section } from '@/ui/layout';
import { Facts, Muted } from '@/ui/text';

import { describeFinding } from './finding-words';
import type { Candidate } from './restore';

function lossesInWords({
  business,
  documents,
  first,
  last,
  movements,
}: NonNullable<Candidate['replaces']>): string {
  const sentences: string[] = [t('backup.confirm.replaces', { business })];
  if (documents > 0) sentences.push(t('backup.confirm.lostDocuments', { count: documents, first, last }));
  if (movements > 0) sentences.push(t('backup.confirm.lostMovements', { count: movements }));
  return sentences.join('\n\n');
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
            snapshot
              ? [t('backup.confirm.taken'), formatDateTime(snapshot.at)]
              : [t('backup.confirm.file'), candidate.name],
            [
              t('backup.confirm.made'),
              !snapshot && candidate.madeAt !== null ? formatDateTime(candidate.madeAt) : null,
            ],
            [t('backup.confirm.business'), summary.business],
            [
              t('backup.confirm.lastEntry'),
              summary.lastEntryAt === null ? null : formatDateTime(summary.lastEntryAt),
            ],
            [t('backup.confirm.items'), formatNumber(summary.items)],
            [t('backup.confirm.passes'), formatNumber(summary.passes)],
            [t('backup.confirm.others'), formatNumber(summary.otherDocuments)],
            [t('backup.confirm.lastNumber'), summary.lastPass],
          ]}
        />
        {finding && (
          <Banner tone="red" text={t('backup.confirm.disagrees', { finding: describeFinding(finding) })} />
        )}
      </Section>
      {replaces && (
        <Section title={t('backup.confirm.lost')}>
          <Banner tone="plain" icon="swap-horizontal" text={lossesInWords(replaces)} />
          <Muted>{t('backup.confirm.safetyCopy')}</Muted>
        </Section>
      )}
    </>
  );
}
