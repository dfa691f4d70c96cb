import type { Screens } from '@/routes';

import { CountingScreen } from './CountingScreen';
import { CountReviewScreen } from './CountReviewScreen';
import { CountsScreen } from './CountsScreen';

export interface CountsRoutes {
  Counts: undefined;
  Counting: { id: number };
  CountReview: { id: number };
}

export const countsScreens: Screens<CountsRoutes> = {
  Counts: () => CountsScreen,
  Counting: () => CountingScreen,
  CountReview: () => CountReviewScreen,
};
