import type { FeatureRoutes } from '@/ui';

export const statementsRoutes: FeatureRoutes = {};
