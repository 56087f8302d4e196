import type { FeatureRoutes } from '@/ui';
import { HoursCriterionScreen } from './hours-criterion-screen';
import { OtherWorkFormScreen } from './other-work-form-screen';

declare module '@/ui/navigation' {
  interface Routes {
    HoursCriterion: undefined;
    OtherWorkForm: { id?: string } | undefined;
  }
}

export const hoursCriterionRoutes: FeatureRoutes = {
  HoursCriterion: { path: 'hours/criterion', screen: () => HoursCriterionScreen },
  OtherWorkForm: { path: 'hours/other-work', screen: () => OtherWorkFormScreen },
};
