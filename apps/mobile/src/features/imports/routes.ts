import type { FeatureRoutes } from '@/ui';

export const importsRoutes: FeatureRoutes = {};
