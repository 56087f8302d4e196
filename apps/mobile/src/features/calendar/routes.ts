import type { FeatureRoutes } from '@/ui';

export const calendarRoutes: FeatureRoutes = {};
