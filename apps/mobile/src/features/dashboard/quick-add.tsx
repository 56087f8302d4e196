import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Columns, Icon, RADIUS, space, Tappable, Text, useColors, useGo, useText } from '@/ui';
import { dashboardText } from './text';

const SHORTCUTS = [
  { route: 'HourForm', label: 'quickHours', icon: ClockPlus },
  { route: 'ReceiptCapture', label: 'quickReceipt', icon: Camera },
  { route: 'ExpenseForm', label: 'quickExpense', icon: ShoppingBasket },
  { route: 'TripForm', label: 'quickTrip', icon: Car },
] as const;

export function QuickAdd(): ReactNode {
  const t = useText(dashboardText);
  const colors = useColors();
  const go = useGo();

  return (
    <Columns gap="sm" minWidth={64}>
      {SHORTCUTS.map(({ route, label, icon }) => (
        <Tappable
          key={route}
          aria-label={t.add(t[label])}
          onPress={() => go.to(route)}
          style={[styles.shortcut, { backgroundColor: colors.surface }]}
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
