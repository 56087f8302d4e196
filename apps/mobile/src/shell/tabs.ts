import type { Translated } from '@childminder/core/language';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconShape, TabName } from '@/ui';

export const TABS: Record<TabName, { readonly icon: IconShape; readonly label: Translated }> = {
  Dashboard: { icon: House, label: { nl: 'Overzicht', en: 'Dashboard' } },
  Hours: { icon: Clock, label: { nl: 'Uren', en: 'Hours' } },
  Money: { icon: Wallet, label: { nl: 'Geld', en: 'Money' } },
  Calendar: { icon: CalendarDays, label: { nl: 'Agenda', en: 'Calendar' } },
  More: { icon: Menu, label: { nl: 'Meer', en: 'More' } },
};
