import { accept, type Result, refuse } from '@childminder/core/result';
import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { Button } from './button';
import { layoutStyles } from './layout';
import { ProgressBar } from './progress-bar';
import { uiText } from './text';
import { space } from './theme';
import { Text } from './typography';
import { useText } from './use-text';

/** Says how far the work is, from 0 to 1. Once she has cancelled it throws, which ends the work. */
export type OnProgress = (fraction: number) => void;

interface Run {
  readonly label: string;
  readonly cancel: () => void;
}

/** Work that takes long enough for a progress bar. Only the bar redraws meanwhile. */
export class LongTask {
  readonly state = createStore<{ run?: Run; pct: number }>(() => ({ pct: 0 }));

  get isRunning(): boolean {
    return this.state.getState().run !== undefined;
  }

  /** Ends at once when she cancels, also while the work still waits for something. */
  run<Value>(
    label: string,
    work: (onProgress: OnProgress) => Promise<Value>,
  ): Promise<Result<Value, 'cancelled' | 'failed'>> {
    this.cancel();
    return new Promise((resolve) => {
      const run: Run = { label, cancel: () => end(refuse('cancelled')) };
      const isCurrent = (): boolean => this.state.getState().run === run;
      const end = (outcome: Result<Value, 'cancelled' | 'failed'>): void => {
        if (isCurrent()) this.state.setState({ run: undefined });
        resolve(outcome);
      };
      this.state.setState({ run, pct: 0 });
      work((fraction) => {
        if (!isCurrent()) throw new Error('Cancelled');
        this.state.setState({ pct: Math.round(fraction * 100) });
      }).then(
        (value) => end(accept(value)),
        (error: unknown) => {
          if (isCurrent()) console.error(error);
          end(refuse('failed'));
        },
      );
    });
  }

  cancel(): void {
    this.state.getState().run?.cancel();
  }
}

/** Leaving the screen cancels it. */
export function useLongTask(): LongTask {
  const [task] = useState(() => new LongTask());
  useEffect(() => () => task.cancel(), [task]);
  return task;
}

/** Put it above the button that starts the work, so that a double tap cannot land on Cancel. */
export function TaskProgress({ task }: { readonly task: LongTask }): ReactNode {
  const t = useText(uiText);
  const run = useStore(task.state, (state) => state.run);
  const [pct, setPct] = useState(0);
  // An urgent redraw at each step would make React start over whatever else it is drawing.
  useEffect(() => task.state.subscribe((state) => startTransition(() => setPct(state.pct))), [task]);
  if (!run) return null;
  return (
    <View style={styles.row}>
      <View style={[layoutStyles.fill, styles.bar]}>
        <Text variant="small">{run.label}</Text>
        <ProgressBar label={run.label} fraction={pct / 100} />
      </View>
      <Button look="plain" label={t.cancel} onPress={run.cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { gap: space.xs },
});
