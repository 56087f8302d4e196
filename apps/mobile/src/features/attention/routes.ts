import type { FeatureRoutes } from '@/ui/navigation';
import { AttentionScreen } from './attention-screen';

declare module '@/ui/navigation' {
  interface Routes {
    Attention: undefined;
  }
}

export const attentionRoutes: FeatureRoutes = {
  Attention: { path: 'attention', screen: () => AttentionScreen },
};
