import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { InSight, useWithoutRedraw, WhenLoaded } from '@/data';
import { Box, isTab, layoutStyles, openTab, ScreenPlace, useColors, useIsWide } from '@/ui';
import { CrashBoundary } from './crash-boundary';
import { linking } from './linking';
import { Scenes, type ScenesProps } from './scenes';
import { screens } from './screens';
import { TabBar } from './tab-bar';
import { WhenIdle } from './when-idle';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const NO_HEADER = { headerShown: false };
/** `AtRestBehind` draws the other tabs ahead, so that her first visit is as quick as the next. */
const TABBED = { ...NO_HEADER, lazy: false };

function screensOf({ children, ...navigator }: ScenesProps & { readonly children: ReactNode }): ReactNode {
  return <Box style={layoutStyles.fill}>{Platform.OS === 'web' ? <Scenes {...navigator} /> : children}</Box>;
}

/** A screen behind another is not redrawn, and is first drawn when there is time. */
function AtRestBehind({ children }: { readonly children: ReactNode }): ReactNode {
  const isInFront = useIsFocused();
  return (
    <WhenIdle isNeeded={isInFront}>
      <InSight when={isInFront}>{children}</InSight>
    </WhenIdle>
  );
}

function Placed({ inTab, children }: { readonly inTab: boolean; readonly children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const wide = useIsWide();
  const withoutRedraw = useWithoutRedraw();
  const place = useMemo(
    () => (inTab ? { aboveTabBar: !wide } : { onBack: () => navigation.goBack(), withoutRedraw }),
    [inTab, wide, navigation, withoutRedraw],
  );
  return (
    <ScreenPlace value={place}>
      <CrashBoundary>
        <WhenLoaded>{children}</WhenLoaded>
      </CrashBoundary>
    </ScreenPlace>
  );
}

function Tabs(): ReactNode {
  const wide = useIsWide();
  return (
    <Tab.Navigator
      initialRouteName="Dashboard"
      backBehavior="history"
      screenOptions={TABBED}
      tabBar={() => null}
      layout={({ navigation, ...tabs }) => (
        <Box style={layoutStyles.fill}>
          {screensOf(tabs)}
          {!wide && (
            <TabBar
              active={tabs.state.routeNames[tabs.state.index]}
              onSelect={(name) => navigation.navigate(name)}
            />
          )}
        </Box>
      )}
      screenLayout={({ children }) => (
        <AtRestBehind>
          <Placed inTab>{children}</Placed>
        </AtRestBehind>
      )}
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
        screenOptions={NO_HEADER}
        screenLayout={({ route, children }) => (
          <AtRestBehind>
            {route.name === 'Tabs' ? children : <Placed inTab={false}>{children}</Placed>}
          </AtRestBehind>
        )}
        layout={({ navigation, ...stack }) => (
          <Box style={styles.besideRail}>
            {wide && (
              <TabBar
                rail
                active={
                  (stack.state.routes[0] && getFocusedRouteNameFromRoute(stack.state.routes[0])) ??
                  'Dashboard'
                }
                onSelect={(name) => navigation.dispatch(openTab(name))}
              />
            )}
            {screensOf(stack)}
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
