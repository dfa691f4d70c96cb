import type { LabelSource } from '@/data/settings/labels';
import type { Screens } from '@/routes';

import { LabelsScreen } from './LabelsScreen';

export interface LabelsRoutes {
  Labels: LabelSource | undefined;
}

export const labelsScreens: Screens<LabelsRoutes> = { Labels: () => LabelsScreen };
