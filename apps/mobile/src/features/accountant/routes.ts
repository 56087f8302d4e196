import type { FeatureRoutes } from '@/ui';

export const accountantRoutes: FeatureRoutes = {};
