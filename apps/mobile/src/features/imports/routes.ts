import type { FeatureRoutes } from '@/ui';
import { BankImportScreen } from './bank-import-screen';
import { SpreadsheetImportScreen } from './spreadsheet-import-screen';

declare module '@/ui/navigation' {
  interface Routes {
    BankImport: undefined;
    SpreadsheetImport: undefined;
  }
}

export const importsRoutes: FeatureRoutes = {
  BankImport: { path: 'money/bank', screen: () => BankImportScreen },
  SpreadsheetImport: { path: 'money/spreadsheet', screen: () => SpreadsheetImportScreen },
};
