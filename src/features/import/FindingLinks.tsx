import type { ReactElement } from 'react';

import { countRows, FINDING_KINDS, type Finding, type FindingKind } from '@/domain/import/findings';
import { formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Row } from '@/ui/layout/Row';
import { Figure } from '@/ui/text';

const ICONS = {
  refused: 'alert-circle-outline',
  repaired: 'wrench-outline',
  merged: 'call-merge',
  skipped: 'debug-step-over',
};

/** A row that opens each list that has something in it. */
export function FindingLinks(props: {
  findings: readonly Finding[];
  onOpen(kind: FindingKind): void;
}): ReactElement {
  const renamed = props.findings.filter(({ problem }) => problem.code === 'addedUpRenamed').length;
  return (
    <>
      {FINDING_KINDS.map((kind) => {
        const count = countRows(props.findings, kind);
        return (
          count > 0 && (
            <Row
              key={kind}
              icon={ICONS[kind]}
              title={t(`importing.lists.${kind}`)}
              detail={
                kind === 'merged' && renamed > 0
                  ? t('importing.lists.renamed', { count: renamed })
                  : undefined
              }
              end={<Figure>{formatNumber(count)}</Figure>}
              onPress={() => props.onOpen(kind)}
            />
          )
        );
      })}
    </>
  );
}
