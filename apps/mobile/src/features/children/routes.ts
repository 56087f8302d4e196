import Baby from 'lucide-react-native/icons/baby';
import type { FeatureRoutes } from '@/ui';
import { ChildFormScreen } from './child-form-screen';
import { ChildrenScreen } from './children-screen';
import { ContractScreen } from './contract-screen';
import { GroupSizeScreen } from './group-size-screen';
import { ScheduleScreen } from './schedule-screen';
import { childrenText } from './text';

declare module '@/ui/navigation' {
  interface Routes {
    Children: undefined;
    ChildForm: { id?: string } | undefined;
    ChildSchedule: { id: string };
    ChildContract: { id: string };
    GroupSize: undefined;
  }
}

export const childrenRoutes: FeatureRoutes = {
  Children: {
    path: 'children',
    screen: () => ChildrenScreen,
    menu: { section: 'records', icon: Baby, label: { nl: childrenText.nl.title, en: childrenText.en.title } },
  },
  ChildForm: { path: 'children/child', screen: () => ChildFormScreen },
  ChildSchedule: { path: 'children/schedule', screen: () => ScheduleScreen },
  ChildContract: { path: 'children/contract', screen: () => ContractScreen },
  GroupSize: { path: 'children/group', screen: () => GroupSizeScreen },
};
