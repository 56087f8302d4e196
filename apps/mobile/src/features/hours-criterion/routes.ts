import type { FeatureRoutes } from '@/ui';

export const hoursCriterionRoutes: FeatureRoutes = {};
