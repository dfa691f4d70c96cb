import type { ReactElement } from 'react';

import { recordInward } from '@/data/records/inward';
import { FlowScreen } from '@/features/passes/FlowScreen';
import type { ScreenProps } from '@/routes';

export function NewInwardScreen({ route }: ScreenProps<'NewInward'>): ReactElement {
  return <FlowScreen source={{ kind: 'inward', ...route.params }} command={recordInward} />;
}
