import FileText from 'lucide-react-native/icons/file-text';
import type { FeatureRoutes } from '@/ui';
import { InvoiceFormScreen } from './invoice-form-screen';
import { StatementsScreen } from './statements-screen';

declare module '@/ui/navigation' {
  interface Routes {
    Statements: { month?: string } | undefined;
    InvoiceForm: { childId: string; month: string };
  }
}

export const statementsRoutes: FeatureRoutes = {
  Statements: {
    path: 'statements',
    screen: () => StatementsScreen,
    menu: {
      section: 'records',
      icon: FileText,
      label: { nl: 'Urenoverzichten en facturen', en: 'Statements and invoices' },
    },
  },
  InvoiceForm: { path: 'statements/invoice', screen: () => InvoiceFormScreen },
};
