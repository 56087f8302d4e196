import type { FeatureRoutes } from '@/ui';

export const archiveRoutes: FeatureRoutes = {};
