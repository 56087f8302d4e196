import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadReplies } from '@/features/chat/use-thread';
import {
  Box,
  Icon,
  RADIUS,
  space,
  TAB_NAMES,
  type TabName,
  Tappable,
  Text,
  useColors,
  useLanguage,
  useText,
} from '@/ui';
import { TABS } from './tabs';
import { shellText } from './text';

/** A zoomed browser is narrower than this, and has room for the icons only. */
const WIDTH_FOR_LABELS = 300;

interface TabBarProps {
  readonly active: string | undefined;
  /** A column at the side of a wide screen, instead of a bar at the bottom. */
  readonly rail?: boolean;
  readonly onSelect: (name: TabName) => void;
}

export function TabBar({ active, rail, onSelect }: TabBarProps): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  const t = useText(shellText);
  const unread = useUnreadReplies() > 0;
  const insets = useSafeAreaInsets();
  const hasLabels = useWindowDimensions().width >= WIDTH_FOR_LABELS;
  const edge = {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingTop: rail ? insets.top : 0,
  };

  return (
    <Box role="navigation" style={[rail ? styles.railEdge : styles.barEdge, edge]}>
      <Box role="tablist" style={rail ? styles.rail : styles.bar}>
        {TAB_NAMES.map((name) => {
          const selected = name === active;
          const highlight = selected && { backgroundColor: colors.accentSoft };
          const label = TABS[name].label[language];
          const color = selected ? 'accent' : 'quiet';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={unread && name === 'More' ? `${label}, ${t.unread}` : label}
              aria-selected={selected}
              onPress={() => onSelect(name)}
              style={rail ? [styles.railTab, highlight] : styles.barTab}
            >
              <Box style={!rail && [styles.pill, highlight]}>
                <Icon shape={TABS[name].icon} color={color} size={24} />
                {unread && name === 'More' && (
                  <Box
                    style={[styles.dot, { backgroundColor: colors.danger, borderColor: colors.surface }]}
                  />
                )}
              </Box>
              {hasLabels && (
                <Text variant={rail ? 'strong' : 'caption'} color={color} maxFontSizeMultiplier={1.15}>
                  {label}
                </Text>
              )}
            </Tappable>
          );
        })}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  barEdge: { borderTopWidth: 1 },
  bar: { flexDirection: 'row' },
  barTab: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    outlineOffset: -3,
  },
  pill: {
    position: 'relative',
    width: 56,
    maxWidth: '100%',
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: space.lg,
  },
  dot: { position: 'absolute', top: 0, right: '15%', width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
  railEdge: { borderRightWidth: 1 },
  rail: { width: 216, gap: space.xs, padding: space.md },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: RADIUS,
  },
});
