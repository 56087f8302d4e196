import Car from 'lucide-react-native/icons/car';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Euro from 'lucide-react-native/icons/euro';
import Package from 'lucide-react-native/icons/package';
import Repeat from 'lucide-react-native/icons/repeat';
import Table from 'lucide-react-native/icons/table';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactNode, useState } from 'react';
import { categoriesText } from '@/features/categories/text';
import { IconButton, Row, Section, Sheet, useGo, useText } from '@/ui';
import { assetText, moneyText, recurringText } from './text';

/** What she needs once a month or less. */
export function MoneyMenu(): ReactNode {
  const t = useText(moneyText);
  const go = useGo();
  const [open, setOpen] = useState(false);
  const entries = [
    { route: 'IncomeFromHours', icon: Euro, title: t.fromHours },
    { route: 'Mileage', icon: Car, title: t.mileage },
    { route: 'RecurringCosts', icon: Repeat, title: useText(recurringText).title },
    { route: 'Assets', icon: Package, title: useText(assetText).title },
    { route: 'Categories', icon: Tags, title: useText(categoriesText).title },
    { route: 'SpreadsheetImport', icon: Table, title: t.spreadsheetImport },
  ] as const;

  return (
    <>
      <IconButton icon={Ellipsis} label={t.more} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t.more} onClose={() => setOpen(false)}>
          <Section>
            {entries.map(({ route, ...row }) => (
              <Row
                key={route}
                {...row}
                onPress={() => {
                  setOpen(false);
                  go.to(route);
                }}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
