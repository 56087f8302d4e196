import type { FeatureRoutes } from '@/ui';

export const attentionRoutes: FeatureRoutes = {};
