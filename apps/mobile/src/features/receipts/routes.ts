import type { FeatureRoutes } from '@/ui';

export const receiptsRoutes: FeatureRoutes = {};
