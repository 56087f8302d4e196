import type { FeatureRoutes } from '@/ui';
import { HourFormScreen } from './hour-form-screen';
import { HoursScreen } from './hours-screen';
import { IncomeFromHoursScreen } from './income-from-hours-screen';

/** `id` opens an entry. The rest fills in a new one, which settles the planned care with `plannedId`. */
export interface HourFormParams {
  readonly id?: string;
  readonly plannedId?: string;
  readonly childId?: string;
  readonly date?: string;
  readonly start?: string;
  readonly end?: string;
  readonly absence?: string;
}

declare module '@/ui/navigation' {
  interface Routes {
    Hours: undefined;
    HourForm: HourFormParams | undefined;
    IncomeFromHours: { year?: string } | undefined;
  }
}

export const hoursRoutes: FeatureRoutes = {
  Hours: { path: 'hours', screen: () => HoursScreen },
  HourForm: { path: 'hours/entry', screen: () => HourFormScreen },
  IncomeFromHours: { path: 'hours/income', screen: () => IncomeFromHoursScreen },
};
