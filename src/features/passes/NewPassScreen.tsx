import type { ReactElement } from 'react';

import { useWarmSigner } from '@/common/gate/useWarmSigner';
import { issuePass } from '@/data/records/passes';
import type { ScreenProps } from '@/routes';

import { FlowScreen } from './FlowScreen';

export function NewPassScreen({ route }: ScreenProps<'NewPass'>): ReactElement {
  useWarmSigner();
  return <FlowScreen source={{ kind: 'pass', ...route.params }} command={issuePass} />;
}
