import type { ReactElement } from 'react';

import { ACTION_ICONS } from '@/common/gate/GateEntries';
import { listLog, type LogRow } from '@/data/guard/log';
import { inOneLine } from '@/i18n/bidi';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { usePages } from '@/ui/books/reads';
import { PagedList } from '@/ui/layout/PagedList';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/layout/states';

import { SIGNAL_ICONS, VERDICT_SIGNALS } from './verdict-faces';

function Entry({ entry: { action, verdict, number, at, note } }: { entry: LogRow }): ReactElement {
  const scanned = action === 'scanned';
  return (
    <Row
      icon={scanned ? SIGNAL_ICONS[VERDICT_SIGNALS[verdict]] : ACTION_ICONS[action]}
      title={inOneLine(number, scanned ? t(`gate.verdict.${verdict}`) : t(`gate.${action}`))}
      detail={inOneLine(formatDateTime(at), note)}
    />
  );
}

export function ScanLog(): ReactElement {
  const pages = usePages(listLog, {});
  if (pages.data?.length === 0)
    return <EmptyState icon="qrcode-scan" title={t('gate.guard.ready')} body={t('gate.guard.readyHelp')} />;
  return (
    <PagedList
      pages={pages}
      tabIndex={0}
      keyExtractor={({ token }) => token}
      renderItem={({ item }) => <Entry entry={item} />}
    />
  );
}
