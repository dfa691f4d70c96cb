import type { Finding, RecordFinding } from '@/domain/audit/finding';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';

function recordName({ number, enteredAt, subject }: RecordFinding): string {
  if (number !== '') return number;
  const when = formatDateTime(enteredAt);
  return subject === '' ? t('audit.entry', { when }) : t('audit.entryAbout', { when, subject });
}

export function describeFinding(finding: Finding): string {
  if (finding.code === 'numbersUnexplained' && finding.first === finding.last)
    return t('audit.numberUnexplained', { number: finding.first });
  const key: `audit.finding.${Finding['code']}` = `audit.finding.${finding.code}`;
  const replace = 'recordId' in finding ? { number: recordName(finding) } : finding;
  return (t as (key: string, options: { replace: object }) => string)(key, { replace });
}
