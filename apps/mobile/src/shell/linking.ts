import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import { isTab } from '@/ui';
import { screens } from './screens';

function pathsWhere(belongs: (name: string) => boolean): Record<string, string> {
  return Object.fromEntries(
    screens.filter(({ name }) => belongs(name)).map(({ name, path }) => [name, path]),
  );
}

/** Web addresses and deep links. The tabs always lie underneath, so a reloaded screen has a way back. */
export const linking: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: ['childminder://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsWhere(isTab) }, ...pathsWhere((name) => !isTab(name)) },
  },
};
