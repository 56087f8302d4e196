import type { FeatureRoutes } from '@/ui';

export const mileageRoutes: FeatureRoutes = {};
