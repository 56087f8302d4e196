import type { WriteResult } from '@childminder/core/records';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { Box } from '@/platform/elements';
import { currentLanguage } from '@/platform/language';
import { layoutStyles } from './layout';
import type { Action } from './notice';
import { Tappable } from './tappable';
import { uiText } from './text';
import { RADIUS, space, useColors } from './theme';
import { Text } from './typography';

const SHOWN_MS = 8000;

const useToast = create<{ text?: string; action?: Action }>(() => ({}));

export function showToast(text: string, action?: Action): void {
  useToast.setState({ text, action });
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast(): void {
  useToast.setState({}, true);
}

/** Shows why a write failed or, given `doneText`, what it did, with undo. Returns whether it succeeded. */
export function reportWrite(result: WriteResult, doneText?: string): boolean {
  const t = uiText[currentLanguage()];
  if (!result.ok) showToast(t.writeProblems[result.problem]);
  else if (doneText)
    showToast(doneText, { label: t.undo, onPress: async () => reportWrite(await result.value.undo()) });
  return result.ok;
}

/** Each screen draws it just above its main button, so that it never covers that. */
export function Toast(): ReactNode {
  const colors = useColors();
  const toast = useToast();
  const { text, action } = toast;

  useEffect(() => {
    if (toast.text === undefined) return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Box role="status" style={[layoutStyles.readable, styles.anchor]}>
      {text !== undefined && (
        <Box style={[styles.toast, { backgroundColor: colors.text }]}>
          <Text variant="small" color="ground" style={styles.text}>
            {text}
          </Text>
          {action && (
            <Tappable
              style={styles.action}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text variant="strong" color="accentSoft">
                {action.label}
              </Text>
            </Tappable>
          )}
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', bottom: space.sm },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: RADIUS,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: space.md },
  action: { justifyContent: 'center', maxWidth: '100%' },
});
