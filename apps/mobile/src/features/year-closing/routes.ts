import type { FeatureRoutes } from '@/ui';
import { FilingSheetScreen } from './filing-sheet-screen';

declare module '@/ui/navigation' {
  interface Routes {
    FilingSheet: undefined;
  }
}

export const yearClosingRoutes: FeatureRoutes = {
  FilingSheet: { path: 'tax/filing-sheet', screen: () => FilingSheetScreen },
};
