import { accountRoutes } from '@/features/account/routes';
import { archiveRoutes } from '@/features/archive/routes';
import { attentionRoutes } from '@/features/attention/routes';
import { calendarRoutes } from '@/features/calendar/routes';
import { categoriesRoutes } from '@/features/categories/routes';
import { chatRoutes } from '@/features/chat/routes';
import { childrenRoutes } from '@/features/children/routes';
import { hoursRoutes } from '@/features/hours/routes';
import { hoursCriterionRoutes } from '@/features/hours-criterion/routes';
import { importsRoutes } from '@/features/imports/routes';
import { mileageRoutes } from '@/features/mileage/routes';
import { moneyRoutes } from '@/features/money/routes';
import { overviewRoutes } from '@/features/overview/routes';
import { receiptsRoutes } from '@/features/receipts/routes';
import { searchRoutes } from '@/features/search/routes';
import { settingsRoutes } from '@/features/settings/routes';
import { statementsRoutes } from '@/features/statements/routes';
import { taxRoutes } from '@/features/tax/routes';
import { todayRoutes } from '@/features/today/routes';
import { yearClosingRoutes } from '@/features/year-closing/routes';
import type { FeatureRoutes } from '@/ui';

/** The order is that of the rows under More. */
export const allRoutes: FeatureRoutes = {
  ...taxRoutes,
  ...overviewRoutes,
  ...yearClosingRoutes,
  ...hoursCriterionRoutes,
  ...todayRoutes,
  ...hoursRoutes,
  ...childrenRoutes,
  ...receiptsRoutes,
  ...mileageRoutes,
  ...statementsRoutes,
  ...moneyRoutes,
  ...importsRoutes,
  ...searchRoutes,
  ...calendarRoutes,
  ...attentionRoutes,
  ...settingsRoutes,
  ...categoriesRoutes,
  ...chatRoutes,
  ...archiveRoutes,
  ...accountRoutes,
};
