import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigation,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WhenLoaded } from '@/data';
import { Box, isTab, layoutStyles, openTab, ScreenPlace, useColors, useIsWide } from '@/ui';
import { AtRestBehind } from './at-rest-behind';
import { CrashBoundary } from './crash-boundary';
import { linking } from './linking';
import { screens } from './screens';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const NO_HEADER = { headerShown: false };
/** `AtRestBehind` draws the other tabs ahead, so that her first visit is as quick as the next. */
const TABBED = { ...NO_HEADER, lazy: false };
/** On the web the stack would throw away the layout of a screen that is covered by anything else. */
const STACKED = { ...NO_HEADER, presentation: Platform.OS === 'web' ? 'transparentModal' : 'card' } as const;

function Placed({ inTab, children }: { readonly inTab: boolean; readonly children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const wide = useIsWide();
  const place = useMemo(
    () => (inTab ? { aboveTabBar: !wide } : { onBack: () => navigation.goBack() }),
    [inTab, wide, navigation],
  );
  return (
    <ScreenPlace value={place}>
      <AtRestBehind>
        <CrashBoundary>
          <WhenLoaded>{children}</WhenLoaded>
        </CrashBoundary>
      </AtRestBehind>
    </ScreenPlace>
  );
}

function Tabs(): ReactNode {
  const wide = useIsWide();
  const tabBar = ({ state, navigation }: BottomTabBarProps): ReactNode =>
    !wide && <TabBar active={state.routeNames[state.index]} onSelect={(name) => navigation.navigate(name)} />;

  return (
    <Tab.Navigator
      initialRouteName="Dashboard"
      backBehavior="history"
      screenOptions={TABBED}
      tabBar={tabBar}
      screenLayout={({ children }) => <Placed inTab>{children}</Placed>}
    >
      {screens
        .filter(({ name }) => isTab(name))
        .map(({ name, screen }) => (
          <Tab.Screen key={name} name={name} getComponent={screen} />
        ))}
    </Tab.Navigator>
  );
}

export function Navigator(): ReactNode {
  const { ground } = useColors();
  const wide = useIsWide();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={STACKED}
        screenLayout={({ route, children }) =>
          route.name === 'Tabs' ? (
            <AtRestBehind>{children}</AtRestBehind>
          ) : (
            <Placed inTab={false}>{children}</Placed>
          )
        }
        layout={({ state: { routes }, navigation, children }) => (
          <Box style={styles.besideRail}>
            {wide && (
              <TabBar
                rail
                active={(routes[0] && getFocusedRouteNameFromRoute(routes[0])) ?? 'Dashboard'}
                onSelect={(name) => navigation.dispatch(openTab(name))}
              />
            )}
            <Box style={layoutStyles.fill}>{children}</Box>
          </Box>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {screens
          .filter(({ name }) => !isTab(name))
          .map(({ name, screen }) => (
            <Stack.Screen key={name} name={name} getComponent={screen} />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ besideRail: { flex: 1, flexDirection: 'row' } });
