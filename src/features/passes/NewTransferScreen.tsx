import type { ReactElement } from 'react';

import { transferStock } from '@/data/records/transfers';
import type { ScreenProps } from '@/routes';

import { FlowScreen } from './FlowScreen';

export function NewTransferScreen({ route }: ScreenProps<'NewTransfer'>): ReactElement {
  return <FlowScreen source={{ kind: 'transfer', ...route.params }} command={transferStock} />;
}
