import type { AgendaItem } from '@childminder/core/calendar';
import type { EventType } from '@childminder/core/records';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Baby from 'lucide-react-native/icons/baby';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import Landmark from 'lucide-react-native/icons/landmark';
import Sun from 'lucide-react-native/icons/sun';
import type { ColorName, IconShape } from '@/ui';

interface ItemLook {
  readonly icon: IconShape;
  /** Of its icon in a list, and of its dot in the grid. */
  readonly iconColor: ColorName;
}

const LOOKS: Record<EventType | Exclude<AgendaItem['source'], 'event'>, ItemLook> = {
  schedule: { icon: Baby, iconColor: 'outline' },
  care: { icon: Baby, iconColor: 'accent' },
  appointment: { icon: CalendarClock, iconColor: 'accent' },
  deadline: { icon: AlarmClock, iconColor: 'danger' },
  'tax-deadline': { icon: Landmark, iconColor: 'danger' },
  holiday: { icon: Sun, iconColor: 'chartSecond' },
  'public-holiday': { icon: Flag, iconColor: 'chartSecond' },
};

export function lookOf(item: AgendaItem): ItemLook {
  return LOOKS[item.source === 'event' ? item.event.type : item.source];
}
