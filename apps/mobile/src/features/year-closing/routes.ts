import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { FeatureRoutes } from '@/ui';
import { FilingSheetScreen } from './filing-sheet-screen';
import { FindingsScreen } from './findings-screen';
import { StatementFormScreen } from './statement-form-screen';
import { StatementScreen } from './statement-screen';
import { YearClosingScreen } from './year-closing-screen';

declare module '@/ui/navigation' {
  interface Routes {
    YearClosing: undefined;
    ClosingFindings: { check: string };
    AnnualStatement: { id: string };
    AnnualStatementForm: { id?: string; bureau?: string } | undefined;
    FilingSheet: undefined;
  }
}

export const yearClosingRoutes: FeatureRoutes = {
  YearClosing: {
    path: 'closing',
    screen: () => YearClosingScreen,
    menu: { section: 'year', icon: LockKeyhole, label: { nl: 'Jaar afsluiten', en: 'Close the year' } },
  },
  ClosingFindings: { path: 'closing/findings', screen: () => FindingsScreen },
  AnnualStatement: { path: 'closing/statement', screen: () => StatementScreen },
  AnnualStatementForm: { path: 'closing/statement/edit', screen: () => StatementFormScreen },
  FilingSheet: { path: 'tax/filing-sheet', screen: () => FilingSheetScreen },
};
