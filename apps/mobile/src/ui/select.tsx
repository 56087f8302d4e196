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

/** One of many options, chosen in a sheet. Also serves as a filter. */
export function Select<Value>(props: ChoiceProps<Value>): ReactNode {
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
        style={[styles.select, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      >
        <Text style={styles.shown}>{shown}</Text>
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
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  shown: { flex: 1 },
});
