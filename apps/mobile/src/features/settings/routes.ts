import type { FeatureRoutes } from '@/ui';

declare module '@/ui/navigation' {
  interface Routes {
    More: undefined;
    Profile: undefined;
    TaxSettings: undefined;
  }
}

export const settingsRoutes: FeatureRoutes = {};
