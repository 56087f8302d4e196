import type { paths } from '@childminder/api';
import { dayAt } from '@childminder/core/dates';
import type { Result } from '@childminder/core/result';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { answerTo, type Failure, useApi } from '@/data';
import { Button, confirm, Notice, Row, Section, showToast, Text, useFormat, useText } from '@/ui';
import { accountText } from './text';

type Device =
  paths['/auth/devices']['get']['responses'][200]['content']['application/json']['devices'][number];

function DeviceRow({
  device,
  onSignedOut,
}: {
  readonly device: Device;
  readonly onSignedOut: () => Promise<void>;
}): ReactNode {
  const { devices: t, offline } = useText(accountText);
  const format = useFormat();
  const api = useApi();
  const name = device.name || t.unknown;
  if (device.isCurrent) return <Row title={name} subtitle={t.current} />;

  const signOut = async (): Promise<void> => {
    const question = { title: `${t.signOutOf(name)}?`, text: t.signOutText, confirmLabel: t.signOut };
    if (!(await confirm({ ...question, destructive: true }))) return;
    const answer = await answerTo(
      api.DELETE('/auth/devices/{deviceId}', { params: { path: { deviceId: device.id } } }),
    );
    showToast(answer.ok ? t.signedOut(name) : (answer.problem.detail ?? offline));
    if (answer.ok) await onSignedOut();
  };

  return (
    <Row
      title={name}
      subtitle={t.lastUsed(format.day(dayAt(Date.parse(device.lastSeenAt))))}
      action={<Button look="plain" label={t.signOut} spokenLabel={t.signOutOf(name)} onPress={signOut} />}
    />
  );
}

export function DeviceList(): ReactNode {
  const { devices: t, offline, retry } = useText(accountText);
  const api = useApi();
  const [answer, setAnswer] = useState<Result<{ devices: readonly Device[] }, Failure>>();
  const load = useCallback(async () => setAnswer(await answerTo(api.GET('/auth/devices'))), [api]);
  useEffect(() => void load(), [load]);

  if (!answer) return <Text color="quiet">{t.loading}</Text>;
  if (!answer.ok)
    return (
      <Notice
        tone="warning"
        text={answer.problem.detail ?? offline}
        action={{ label: retry, onPress: load }}
      />
    );
  return (
    <Section title={t.title} note={t.note}>
      {answer.value.devices.map((device) => (
        <DeviceRow key={device.id} device={device} onSignedOut={load} />
      ))}
    </Section>
  );
}
