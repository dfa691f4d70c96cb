import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';

import { ExportMenu } from '@/common/export/ExportMenu';
import { countRows, FINDING_KINDS, rowLabel, type Finding, type FindingKind } from '@/domain/import/findings';
import { inOneLine } from '@/i18n/bidi';
import { formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useBackSteps } from '@/platform/device/back';
import { describeFinding, findingsTable } from '@/spreadsheets/findings-table';
import { Tag } from '@/ui/controls/Tag';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { Figure } from '@/ui/text';

type ListProps = { kind: FindingKind; findings: readonly Finding[]; onBack(): void };
type LinksProps = { findings: readonly Finding[]; onOpen(kind: FindingKind): void };

const ICONS = {
  refused: 'alert-circle-outline',
  repaired: 'wrench-outline',
  merged: 'call-merge',
  skipped: 'debug-step-over',
};

const isRenamed = ({ problem }: Finding): boolean => problem.code === 'addedUpRenamed';
/**
 * The order of a list. Merged rows with another name come first, since they need a look. Generated SKUs come last, or
 * they would bury the changed figures.
 */
const weight = (one: Finding): number => Number(isRenamed(one)) - Number(one.problem.code === 'skuGenerated');

function FindingRow(finding: Finding): ReactElement {
  const place = t('importing.lists.row', { row: rowLabel(finding.row, finding.sheet) });
  const tone = finding.kind === 'refused' ? 'red' : isRenamed(finding) ? 'info' : 'plain';
  const title = inOneLine(finding.sku, finding.name) || place;
  return <Row title={title} detail={describeFinding(finding)} end={<Tag label={place} tone={tone} />} />;
}

export function FindingList({ kind, findings, onBack }: ListProps): ReactElement {
  useBackSteps(1, onBack);
  const title = t(`importing.lists.${kind}`);
  const rows = useMemo(
    () => findings.filter((finding) => finding.kind === kind).sort((a, b) => weight(b) - weight(a)),
    [findings, kind],
  );
  return (
    <Screen
      title={title}
      body="column"
      onBack={onBack}
      actions={<ExportMenu name={title} table={() => findingsTable(rows)} />}
    >
      <FlashList data={rows} renderItem={({ item }) => <FindingRow {...item} />} />
    </Screen>
  );
}

/** A row that opens each list that has something in it. */
export function FindingLinks({ findings, onOpen }: LinksProps): ReactElement[] {
  const count = findings.filter(isRenamed).length;
  return FINDING_KINDS.filter((kind) => findings.some((one) => one.kind === kind)).map((kind) => (
    <Row
      key={kind}
      icon={ICONS[kind]}
      title={t(`importing.lists.${kind}`)}
      detail={kind === 'merged' && count > 0 ? t('importing.lists.renamed', { count }) : undefined}
      end={<Figure>{formatNumber(countRows(findings, kind))}</Figure>}
      onPress={() => onOpen(kind)}
    />
  ));
}
