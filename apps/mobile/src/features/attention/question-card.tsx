import type { Answer, Question } from '@childminder/core/attention';
import type { Plan } from '@childminder/core/sync';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Block, Button, Section, Stack, space, Text } from '@/ui';

interface ChoiceProps {
  readonly onChoose: (plan: Plan) => Promise<unknown>;
}

function AnswerBlock({
  answer,
  title,
  onChoose,
}: ChoiceProps & { answer: Answer; title: string }): ReactNode {
  const { heading, facts, button } = answer;
  return (
    <Block>
      <Stack gap="xs">
        <Text variant="strong">{heading}</Text>
        {facts.map(({ label, value }) => (
          <View key={label + value} accessible style={styles.fact}>
            <Text color="quiet">{label}</Text>
            <Text align="right" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </Stack>
      {button && (
        <Button
          look="secondary"
          label={button.label}
          spokenLabel={`${button.label}: ${heading}, ${title}`}
          onPress={() => onChoose(button.plan)}
        />
      )}
    </Block>
  );
}

export function QuestionCard({
  question,
  onChoose,
}: ChoiceProps & { readonly question: Question }): ReactNode {
  const { title, explanation, answers } = question;
  return (
    <Section title={title}>
      <Block>
        <Text>{explanation}</Text>
      </Block>
      {answers.map((answer) => (
        <AnswerBlock key={answer.heading} answer={answer} title={title} onChoose={onChoose} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  value: { flexGrow: 1, flexShrink: 1 },
});
