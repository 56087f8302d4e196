import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { createContext, type ReactNode, use, useState } from 'react';
import { IconButton } from './button';
import { Row, type RowProps } from './row';
import { Section } from './section';
import { Sheet } from './sheet';

const CloseMenu = createContext<(() => void) | undefined>(undefined);

/** For a screen's `actions`: the `MenuRow`s that she needs once a month or less. */
export function Menu({
  label,
  children,
}: {
  readonly label: string;
  readonly children: ReactNode;
}): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={close}>
          <Section>
            <CloseMenu value={close}>{children}</CloseMenu>
          </Section>
        </Sheet>
      )}
    </>
  );
}

/** Closes the menu that it stands in, if any. */
export function MenuRow({ onPress, ...row }: RowProps & { readonly onPress: () => void }): ReactNode {
  const close = use(CloseMenu);
  return (
    <Row
      {...row}
      onPress={() => {
        close?.();
        onPress();
      }}
    />
  );
}
