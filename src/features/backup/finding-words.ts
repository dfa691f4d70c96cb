import type { Finding } from '@/domain/audit/finding';
import { t } from '@/i18n/t';

export function describeFinding(finding: Finding): string {
  const key: `backup.finding.${Finding['code']}` = `backup.finding.${finding.code}`;
  return (t as (key: string, options: { replace: Finding }) => string)(key, { replace: finding });
}
