import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type ChoiceProps, RadioList } from './choices';
import { Icon } from './icon';
import { Sheet } from './sheet';
import { Tappable } from './tappable';
import { uiText } from './text';
import { RADIUS, space, useColors } from './theme';
import { Text } from './typography';
import { useText } from './use-text';

/** Leaves room for the title beside it. */
const MAX_COMPACT_SCALE = 1.3;

/** One of many options, chosen in a sheet. Also serves as a filter, and `compact` in a screen's header. */
export function Select<Value>({
  compact,
  ...props
}: ChoiceProps<Value> & { readonly compact?: boolean }): ReactNode {
  const colors = useColors();
  const t = useText(uiText);
  const [open, setOpen] = useState(false);
  const shown = props.options.find((option) => option.value === props.value)?.label ?? t.choose;
  const choose = (value: Value): void => {
    setOpen(false);
    props.onChange(value);
  };

  return (
    <>
      <Tappable
        aria-label={`${props.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[
          styles.select,
          !compact && [styles.boxed, { backgroundColor: colors.surface, borderColor: colors.outline }],
        ]}
      >
        <Text
          variant={compact ? 'strong' : 'body'}
          color={compact ? 'accent' : 'text'}
          maxFontSizeMultiplier={compact ? MAX_COMPACT_SCALE : undefined}
          style={styles.shown}
        >
          {shown}
        </Text>
        <Icon shape={ChevronDown} size={20} />
      </Tappable>
      {open && (
        <Sheet title={props.label} onClose={() => setOpen(false)}>
          <RadioList {...props} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
  },
  boxed: { flexGrow: 1, borderWidth: 1 },
  shown: { flexGrow: 1, flexShrink: 1 },
});
