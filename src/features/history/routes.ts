import type { Screens } from '../routes';
import { DocumentScreen } from './DocumentScreen';

export interface HistoryRoutes {
  Document: { id: number };
}

export const historyScreens: Screens<HistoryRoutes> = { Document: DocumentScreen };
