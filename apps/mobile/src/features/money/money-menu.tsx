import Car from 'lucide-react-native/icons/car';
import Euro from 'lucide-react-native/icons/euro';
import Package from 'lucide-react-native/icons/package';
import Repeat from 'lucide-react-native/icons/repeat';
import Table from 'lucide-react-native/icons/table';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { categoriesText } from '@/features/categories/text';
import { useGo, useText } from '@/ui';
import { Menu, MenuRow } from '@/ui/menu';
import { assetText, moneyText, recurringText } from './text';

export function MoneyMenu(): ReactNode {
  const t = useText(moneyText);
  const go = useGo();
  return (
    <Menu label={t.more}>
      <MenuRow icon={Euro} title={t.fromHours} onPress={() => go.to('IncomeFromHours')} />
      <MenuRow icon={Car} title={t.mileage} onPress={() => go.to('Mileage')} />
      <MenuRow icon={Repeat} title={useText(recurringText).title} onPress={() => go.to('RecurringCosts')} />
      <MenuRow icon={Package} title={useText(assetText).title} onPress={() => go.to('Assets')} />
      <MenuRow icon={Tags} title={useText(categoriesText).title} onPress={() => go.to('Categories')} />
      <MenuRow icon={Table} title={t.spreadsheetImport} onPress={() => go.to('SpreadsheetImport')} />
    </Menu>
  );
}
