import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Columns, type Go, Icon, RADIUS, space, Tappable, Text, useGo, usePaints, useText } from '@/ui';
import { dashboardText } from './text';

const SHORTCUTS = [
  { label: 'quickHours', icon: ClockPlus, open: (go: Go) => go.to('HourForm') },
  { label: 'quickReceipt', icon: Camera, open: (go: Go) => go.to('ReceiptCapture', { start: 'camera' }) },
  { label: 'quickExpense', icon: ShoppingBasket, open: (go: Go) => go.to('ExpenseForm') },
  { label: 'quickTrip', icon: Car, open: (go: Go) => go.to('TripForm') },
] as const;

export function QuickAdd(): ReactNode {
  const t = useText(dashboardText);
  const { fill } = usePaints();
  const go = useGo();

  return (
    <Columns gap="sm" minWidth={64}>
      {SHORTCUTS.map(({ label, icon, open }) => (
        <Tappable
          key={label}
          aria-label={t.add(t[label])}
          onPress={() => open(go)}
          style={[styles.shortcut, fill.surface]}
        >
          <Icon shape={icon} size={24} />
          <Text variant="small">{t[label]}</Text>
        </Tappable>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center', gap: space.xs, paddingVertical: space.md, borderRadius: RADIUS },
});
