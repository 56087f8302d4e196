import { situationFor } from '@childminder/core/tax';
import type { ReactNode } from 'react';
import { useBooks, useProfile } from '@/data';
import { Notice, useGo, useText } from '@/ui';
import { accountantText } from './text';

/** Asks for her tax number or, of an entrepreneur, her Chamber of Commerce number. */
export function MissingNumberNotice({ onLeave }: { readonly onLeave?: () => void }): ReactNode {
  const t = useText(accountantText);
  const go = useGo();
  const { taxNumber, chamberOfCommerceNumber, taxYear } = useProfile();
  const { status } = situationFor(useBooks(taxYear), taxYear);
  if (taxNumber && (chamberOfCommerceNumber || status !== 'entrepreneur')) return null;

  const fillIn = (): void => {
    onLeave?.();
    go.to('Profile');
  };
  return (
    <Notice
      text={taxNumber ? t.askChamberNumber : t.askTaxNumber}
      action={{ label: t.fillIn, onPress: fillIn }}
    />
  );
}
