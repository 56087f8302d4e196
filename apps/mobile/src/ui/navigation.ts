import type { Translated } from '@childminder/core/language';
import { CommonActions, type NavigationAction, StackActions, useNavigation } from '@react-navigation/native';
import { type ComponentType, useMemo } from 'react';
import type { IconShape } from './icon';

/**
 * Every screen with its parameters. Each feature adds its own in its `routes.ts`. Parameters end up in the
 * web address, so they are strings.
 */
export interface Routes {
  Dashboard: undefined;
  More: undefined;
}

export type RouteName = keyof Routes;

export const TAB_NAMES = ['Dashboard', 'Hours', 'Money', 'Calendar', 'More'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export function isTab(name: string): name is TabName {
  return TAB_NAMES.some((tab) => tab === name);
}

export interface ScreenProps<Name extends RouteName> {
  readonly route: { readonly params?: Routes[Name] };
}

export type MenuSection = 'year' | 'records' | 'settings' | 'account';

export interface ScreenDefinition<Name extends RouteName> {
  readonly path: string;
  /** A function, so that the screen's code first runs when she opens it. */
  readonly screen: () => ComponentType<ScreenProps<Name>>;
  /** Lists the screen under More. */
  readonly menu?: {
    readonly section: MenuSection;
    readonly icon: IconShape;
    readonly label: Translated;
    /** Drawn at the end of the row, such as an unread count. */
    readonly badge?: ComponentType;
  };
}

export type FeatureRoutes = { readonly [Name in RouteName]?: ScreenDefinition<Name> };

type Destination = {
  [Name in RouteName]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[RouteName];

export interface Go {
  to(...destination: Destination): void;
  /** Leaves this screen out of the way back. */
  replace(...destination: Destination): void;
  back(): void;
}

/** Closes whatever lies on top of the tabs. */
export function openTab(name: TabName, params?: object): NavigationAction {
  return StackActions.popTo('Tabs', { screen: name, params });
}

export function useGo(): Go {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      to: (name: string, params?: object) =>
        navigation.dispatch(isTab(name) ? openTab(name, params) : CommonActions.navigate(name, params)),
      replace: (name: string, params?: object) =>
        navigation.dispatch(isTab(name) ? openTab(name, params) : StackActions.replace(name, params)),
      back: () => navigation.goBack(),
    }),
    [navigation],
  );
}
