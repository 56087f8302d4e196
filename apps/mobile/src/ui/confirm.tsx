import type { ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from './button';
import { Sheet } from './sheet';
import { uiText } from './text';
import { Text } from './typography';
import { useText } from './use-text';

interface Question {
  readonly title: string;
  readonly text?: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly destructive?: boolean;
}

const useOpenQuestion = create<{ question?: Question; answer?: (confirmed: boolean) => void }>(() => ({}));

/** Asks in a sheet, since `Alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState().answer?.(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOpenQuestion.setState({}, true);
      resolve(confirmed);
    };
    useOpenQuestion.setState({ question, answer });
  });
}

export function ConfirmHost(): ReactNode {
  const t = useText(uiText);
  const { question, answer } = useOpenQuestion();
  if (!question || !answer) return null;

  return (
    <Sheet title={question.title} onClose={() => answer(false)}>
      {question.text !== undefined && <Text>{question.text}</Text>}
      <Button
        label={question.confirmLabel}
        look={question.destructive ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button label={question.cancelLabel ?? t.cancel} look="plain" onPress={() => answer(false)} />
    </Sheet>
  );
}
