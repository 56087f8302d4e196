import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { FeatureRoutes } from '@/ui';
import { ChatScreen } from './chat-screen';
import { chatText } from './text';
import { UnreadBadge } from './unread-badge';

declare module '@/ui/navigation' {
  interface Routes {
    Chat: undefined;
  }
}

export const chatRoutes: FeatureRoutes = {
  Chat: {
    path: 'chat',
    screen: () => ChatScreen,
    menu: {
      section: 'account',
      icon: MessageCircle,
      label: { nl: chatText.nl.title, en: chatText.en.title },
      badge: UnreadBadge,
    },
  },
};
