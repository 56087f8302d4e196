import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { Icon } from './icon';
import { Row, type RowProps } from './row';

type DisclosureProps = Pick<RowProps, 'title' | 'subtitle' | 'value' | 'icon' | 'strong'>;

export function DisclosureRow({
  open,
  onToggle,
  ...row
}: DisclosureProps & { readonly open: boolean; readonly onToggle: () => void }): ReactNode {
  return (
    <Row
      {...row}
      onPress={onToggle}
      control={{ 'aria-expanded': open }}
      trailing={<Icon shape={open ? ChevronUp : ChevronDown} size={20} />}
    />
  );
}

/** A row of a `Section` that unfolds the rows or blocks behind it. */
export function Disclosure({
  children,
  ...row
}: DisclosureProps & { readonly children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <DisclosureRow {...row} open={open} onToggle={() => setOpen(!open)} />
      {open && children}
    </>
  );
}
