import { useState, type ReactElement } from 'react';

import { startDraft, type DraftSource } from '@/data/records/drafts';
import type { Draft } from '@/domain/records/draft';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Screen } from '@/ui/layout/Screen';
import { Loaded } from '@/ui/layout/states';

import { FlowSteps } from './FlowSteps';
import type { Finish } from './useFlow';

/** The three steps of a pass, an inward note or a transfer. The draft is read once: from then on the screen is its source. */
export function FlowScreen({ source, command }: { source: DraftSource; command: Finish }): ReactElement {
  const [draft, setDraft] = useState<Draft>();
  const read = useRead(startDraft, { ...source, mark: locale().decimalMark }, { enabled: !draft });
  if (read.data && !draft) setDraft(read.data);
  if (draft) return <FlowSteps draft={draft} command={command} />;
  return (
    <Screen title={t(`passes.${source.kind}.title`)}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
