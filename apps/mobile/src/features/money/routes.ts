import type { Side } from '@childminder/core/categories';
import type { FeatureRoutes } from '@/ui';
import { AssetFormScreen } from './asset-form-screen';
import { AssetsScreen } from './assets-screen';
import { ExpenseFormScreen } from './expense-form-screen';
import { IncomeFormScreen } from './income-form-screen';
import { MoneyScreen } from './money-screen';
import { RecurringCostFormScreen } from './recurring-cost-form-screen';
import { RecurringCostsScreen } from './recurring-costs-screen';
import type { BookingParams } from './use-booking-form';

declare module '@/ui/navigation' {
  interface Routes {
    Money: { side?: Side } | undefined;
    IncomeForm: BookingParams | undefined;
    ExpenseForm: BookingParams | undefined;
    Assets: undefined;
    AssetForm: { id: string };
    RecurringCosts: undefined;
    RecurringCostForm: { id: string };
  }
}

export const moneyRoutes: FeatureRoutes = {
  Money: { path: 'money', screen: () => MoneyScreen },
  IncomeForm: { path: 'money/income', screen: () => IncomeFormScreen },
  ExpenseForm: { path: 'money/expense', screen: () => ExpenseFormScreen },
  Assets: { path: 'money/assets', screen: () => AssetsScreen },
  AssetForm: { path: 'money/assets/asset', screen: () => AssetFormScreen },
  RecurringCosts: { path: 'money/recurring', screen: () => RecurringCostsScreen },
  RecurringCostForm: { path: 'money/recurring/cost', screen: () => RecurringCostFormScreen },
};
