import { capitalize } from '@childminder/core/dates';
import { activityText, CRITERION_MINUTES, workLogReport } from '@childminder/core/hours-criterion';
import { sortedBy } from '@childminder/core/lists';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useMemo } from 'react';
import { useProfile, useRecords, useStore, useYear } from '@/data';
import { YearSwitch } from '@/features/settings/year-switch';
import {
  Answer,
  Block,
  Button,
  ListScreen,
  Notice,
  ProgressBar,
  Row,
  reportWrite,
  Section,
  Text,
  useFormat,
  useGo,
  useText,
  useToday,
} from '@/ui';
import { useSharePdf } from '@/ui/use-share-pdf';
import { OtherWorkButton } from './other-work-button';
import { criterionText } from './text';
import { useHoursCriterion } from './use-hours-criterion';

function Standing(): ReactNode {
  const t = useText(criterionText);
  const format = useFormat();
  const store = useStore();
  const sharePdf = useSharePdf();
  const today = useToday();
  const year = useYear();
  const { displayName: name } = useProfile();
  const { progress, situation, disagreement, summary, wholeHours } = useHoursCriterion();
  const { outlook } = progress;

  const lines = [`${capitalize(t.outlook[outlook])}.`];
  if (outlook === 'on-course' || outlook === 'behind')
    lines.push(t.projection(wholeHours(progress.projectedMinutes)));
  if (outlook === 'too-early' || outlook === 'behind')
    lines.push(t.needed(wholeHours(progress.neededMinutesPerWeek)));
  const followHours = async (): Promise<boolean> =>
    reportWrite(
      await store.write({ save: [{ ...situation, meetsHoursCriterion: !situation.meetsHoursCriterion }] }),
      t.switched,
    );

  return (
    <>
      <Answer
        label={t.worked(year)}
        value={t.hours(wholeHours(progress.totalMinutes))}
        lines={[lines.join(' ')]}
      />
      {situation.status !== 'entrepreneur' && <Notice text={t.onlyEntrepreneurs} />}
      {disagreement && (
        <Notice
          tone="warning"
          text={t.disagreement[disagreement]}
          action={{
            label: situation.meetsHoursCriterion ? t.stopClaiming : t.startClaiming,
            onPress: followHours,
          }}
        />
      )}
      <Section note={t.explanation(wholeHours(CRITERION_MINUTES))}>
        <Block>
          <Text>{summary}</Text>
          <ProgressBar label={t.title} fraction={progress.totalMinutes / CRITERION_MINUTES} />
        </Block>
        <Row title={t.care} subtitle={t.careHint} value={format.duration(progress.careMinutes)} />
        <Row title={t.otherWork} subtitle={t.otherWorkHint} value={format.duration(progress.otherMinutes)} />
      </Section>
      <Button
        look="secondary"
        icon={Printer}
        label={t.print}
        onPress={() => sharePdf(workLogReport(progress, { year, today, name, language: format.language }))}
      />
    </>
  );
}

export function HoursCriterionScreen(): ReactNode {
  const t = useText(criterionText);
  const names = useText(activityText);
  const format = useFormat();
  const go = useGo();
  const logged = useRecords('otherWork');
  const sections = useMemo(
    () => [
      {
        key: 'other-work',
        title: t.otherWork,
        items: sortedBy(logged, ({ date, id }) => date + id).reverse(),
      },
    ],
    [logged, t],
  );

  return (
    <ListScreen
      title={t.title}
      actions={<YearSwitch />}
      footer={<OtherWorkButton />}
      sections={sections}
      renderItem={({ id, activity, date, minutes, note }) => (
        <Row
          title={names[activity]}
          subtitle={format.shortDay(date) + (note ? ` · ${note}` : '')}
          value={format.duration(minutes)}
          onPress={() => go.to('OtherWorkForm', { id })}
        />
      )}
    >
      <Standing />
    </ListScreen>
  );
}
