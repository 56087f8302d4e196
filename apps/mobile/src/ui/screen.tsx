import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, type ReactNode, type RefObject, use, useCallback, useEffect, useRef } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/platform/elements';
import { useLanguage } from '@/platform/language';
import { page } from '@/platform/page';
import { IconButton } from './button';
import { FieldScroller } from './field-scroller';
import { layoutStyles } from './layout';
import { uiText } from './text';
import { MAX_TITLE_SCALE, space, TOUCH_SIZE, useColors, useFontScale } from './theme';
import { Toast } from './toast';
import { Heading } from './typography';
import { useText } from './use-text';

/** With less room than this beside them, the actions go under the title. */
const MIN_TITLE_WIDTH = 120;

interface Place {
  readonly aboveTabBar?: boolean;
  readonly onBack?: () => void;
  /** For a write after which the screen closes, and so need not be redrawn. */
  readonly withoutRedraw?: <Value>(work: () => Promise<Value>) => Promise<Value>;
}

/** Where the navigator has put a screen. */
export const ScreenPlace = createContext<Place>({});

export interface ScreenFrameProps {
  readonly title: string;
  /** `IconButton`s at the top right. */
  readonly actions?: ReactNode;
  /** The main button, fixed at the bottom and above the keyboard. */
  readonly footer?: ReactNode;
  readonly children?: ReactNode;
}

/** Runs when the screen comes to the front, and again when `action` changes while it is there. */
function useInFront(action: () => void): void {
  // Sign-in and Setup stand outside the navigator.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (navigation?.isFocused() ?? true) action();
    return navigation?.addListener('focus', action);
  }, [action, navigation]);
}

/** Does what a browser does for a new page: it names the tab and moves the focus. */
function useAsPage(title: string): RefObject<View | null> {
  const language = useLanguage();
  const screen = useRef<View>(null);
  useInFront(useCallback(() => page.describe(title, language), [title, language]));
  useInFront(useCallback(() => page.focusWithin(screen.current), []));
  useEffect(() => page.layOutAhead(screen.current), []);
  return screen;
}

/** The navigator answers Android's back button for its own screens. */
function useBackButtonOutsideNavigator(onBack: (() => void) | undefined): void {
  const isInNavigator = use(NavigationContext) !== undefined;
  useEffect(() => {
    if (Platform.OS !== 'android' || isInNavigator || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isInNavigator, onBack]);
}

/** For a screen that does its own scrolling. */
export function ScreenFrame({ title, actions, footer, children }: ScreenFrameProps): ReactNode {
  const colors = useColors();
  const t = useText(uiText);
  const insets = useSafeAreaInsets();
  const { aboveTabBar, onBack } = use(ScreenPlace);
  const screen = useAsPage(title);
  useBackButtonOutsideNavigator(onBack);
  const variant = onBack ? 'heading' : 'title';
  const titleWidth = MIN_TITLE_WIDTH * Math.min(useFontScale(), MAX_TITLE_SCALE[variant]);
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };

  return (
    <View ref={screen} role="main" style={[layoutStyles.fill, safeArea, { backgroundColor: colors.ground }]}>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <Box style={[layoutStyles.readable, styles.header]}>
          {onBack && <IconButton icon={ArrowLeft} label={t.back} onPress={onBack} />}
          <Box style={styles.titleLine}>
            <Heading
              level={1}
              variant={variant}
              maxFontSizeMultiplier={MAX_TITLE_SCALE[variant]}
              style={[styles.title, { flexBasis: titleWidth }, !onBack && styles.largeTitle]}
            >
              {title}
            </Heading>
            {actions && <Box style={styles.actions}>{actions}</Box>}
          </Box>
        </Box>
        <Box style={styles.body}>
          {children}
          <Toast />
        </Box>
        {footer && (
          <Box style={[styles.footerEdge, { borderColor: colors.hairline }]}>
            <Box style={[layoutStyles.readable, styles.footer]}>{footer}</Box>
          </Box>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

export function Screen({ children, ...frame }: ScreenFrameProps): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <FieldScroller
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={[layoutStyles.readable, styles.content]}
      >
        {children}
      </FieldScroller>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE + space.lg,
    paddingHorizontal: space.xs,
  },
  titleLine: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginLeft: 'auto',
    maxWidth: '100%',
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  largeTitle: { paddingLeft: space.md },
  body: { flex: 1, position: 'relative' },
  scroller: { outlineOffset: -3 },
  content: { gap: space.lg + space.xs, paddingTop: space.xs, paddingBottom: space.xl },
  footerEdge: { borderTopWidth: 1 },
  footer: { gap: space.sm, paddingVertical: space.md },
});
