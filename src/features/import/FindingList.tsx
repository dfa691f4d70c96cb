import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';

import { ExportMenu } from '@/common/export/ExportMenu';
import { rowLabel, type Finding, type FindingKind } from '@/domain/import/findings';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useBackSteps } from '@/platform/device/back';
import { describeFinding, findingsTable } from '@/spreadsheets/findings-table';
import { Tag } from '@/ui/controls/Tag';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';

interface Props {
  kind: FindingKind;
  findings: readonly Finding[];
  onBack(): void;
}

const placeOf = ({ row, sheet }: Finding): string => t('importing.lists.row', { row: rowLabel(row, sheet) });
const isRenamed = ({ problem }: Finding): boolean => problem.code === 'addedUpRenamed';
/** A merged row with another name is one to look at, and a SKU made from a name must not bury a changed figure. */
const weight = (one: Finding): number => Number(isRenamed(one)) - Number(one.problem.code === 'skuGenerated');

export function FindingList({ kind, findings, onBack }: Props): ReactElement {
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
      <FlashList
        data={rows}
        renderItem={({ item }) => (
          <Row
            title={inOneLine(item.sku, item.name) || placeOf(item)}
            detail={describeFinding(item)}
            end={
              <Tag
                label={placeOf(item)}
                tone={kind === 'refused' ? 'red' : isRenamed(item) ? 'info' : 'plain'}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
