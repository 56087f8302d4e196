import type { FeatureRoutes } from '@/ui';

export const chatRoutes: FeatureRoutes = {};
