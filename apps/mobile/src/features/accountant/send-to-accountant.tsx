import { formatNumber } from '@childminder/core/amounts';
import type { Language } from '@childminder/core/language';
import type { YearReport } from '@childminder/core/year-report';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import type { MailDraft } from '@/platform/share.types';
import { Button, Notice, Row, Section, Sheet, Text, useLanguage, useText } from '@/ui';
import { type LongTask, TaskProgress } from '@/ui/long-task';
import { gapsText } from './gaps-text';
import { MissingNumberNotice } from './missing-number-notice';
import { accountantText } from './text';
import { type ReadyPackage, type Sending, useSendToAccountant } from './use-send-to-accountant';

function formatSize(bytes: number, language: Language): string {
  return bytes < 1e6
    ? `${Math.ceil(bytes / 1e3)}\u00a0kB`
    : `${formatNumber(bytes / 1e6, 1, language)}\u00a0MB`;
}

function mailAddress({ to, subject, body }: MailDraft): string {
  const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replaceAll('\n', '\r\n'))}`;
  return `mailto:${encodeURIComponent(to).replace('%40', '@')}?${query}`;
}

interface PackageProps {
  readonly ready: ReadyPackage;
  readonly sending: Sending;
}

function Warnings({ ready, sending }: PackageProps): ReactNode {
  const t = useText(accountantText);
  const language = useLanguage();
  return (
    <Sheet title={t.checkFirst} onClose={sending.close}>
      {ready.gaps.length > 0 && <Notice tone="warning" text={gapsText(ready.gaps, language)} />}
      {ready.isTooLargeToMail && (
        <Notice tone="warning" text={t.tooLarge(formatSize(ready.sizeBytes, language))} />
      )}
      <Button
        label={ready.isTooLargeToMail ? t.shareInstead : t.sendAnyway}
        onPress={() => sending.handOver(ready)}
      />
    </Sheet>
  );
}

function Outcome({ ready, sending }: PackageProps): ReactNode {
  const t = useText(accountantText);
  const language = useLanguage();
  const { handover = 'cancelled', files, mail } = ready;
  return (
    <Sheet title={t.ready} onClose={sending.close}>
      <Text>{t.handovers[handover]}</Text>
      {handover === 'downloaded' && mail && (
        <Button label={t.writeMail(mail.to)} onPress={() => Linking.openURL(mailAddress(mail))} />
      )}
      <Section>
        {files.map(({ name, content }) => (
          <Row key={name} title={name} value={formatSize(content.length, language)} />
        ))}
      </Section>
      <MissingNumberNotice onLeave={sending.close} />
      <Button look="plain" label={t.again} onPress={() => sending.handOver(ready)} />
    </Sheet>
  );
}

/** The annual overview's main button, with the progress of any of its files above it. */
export function SendToAccountant({
  report,
  task,
}: {
  readonly report: YearReport;
  readonly task: LongTask;
}): ReactNode {
  const t = useText(accountantText);
  const sending = useSendToAccountant(report, task);
  const { shown } = sending;
  const Shown = shown?.handover ? Outcome : Warnings;
  return (
    <>
      <TaskProgress task={task} />
      <Button icon={Send} label={t.send} onPress={sending.start} />
      {shown && <Shown ready={shown} sending={sending} />}
    </>
  );
}
