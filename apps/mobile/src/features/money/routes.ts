import type { FeatureRoutes } from '@/ui';

export const moneyRoutes: FeatureRoutes = {};
