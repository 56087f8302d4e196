import { activityText, usualMinutes } from '@childminder/core/hours-criterion';
import { WORK_ACTIVITIES, type WorkActivity } from '@childminder/core/records';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useRecords, useStore } from '@/data';
import { newId } from '@/platform/ids';
import { Button, Row, reportWrite, Section, Sheet, useFormat, useGo, useText, useToday } from '@/ui';
import { criterionText } from './text';

/** Two taps: this button, and what she did. It takes as long as last time. */
export function OtherWorkButton({ look }: { readonly look?: 'plain' }): ReactNode {
  const t = useText(criterionText);
  const names = useText(activityText);
  const format = useFormat();
  const go = useGo();
  const store = useStore();
  const today = useToday();
  const logged = useRecords('otherWork');
  const [open, setOpen] = useState(false);

  const log = async (activity: WorkActivity): Promise<void> => {
    const minutes = usualMinutes(activity, logged);
    setOpen(false);
    const written = await store.write({
      save: [{ id: newId(), kind: 'otherWork', date: today, activity, minutes }],
    });
    reportWrite(written, t.logged(names[activity], format.duration(minutes)));
  };
  const openForm = (): void => {
    setOpen(false);
    go.to('OtherWorkForm');
  };

  return (
    <>
      <Button
        look={look}
        icon={Plus}
        label={t.otherWork}
        spokenLabel={t.addOtherWork}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t.logToday} onClose={() => setOpen(false)}>
          <Section note={t.otherWorkHint}>
            {WORK_ACTIVITIES.map((activity) => (
              <Row
                key={activity}
                title={names[activity]}
                value={format.duration(usualMinutes(activity, logged))}
                trailing={null}
                onPress={() => log(activity)}
              />
            ))}
          </Section>
          <Button look="secondary" label={t.otherTime} onPress={openForm} />
        </Sheet>
      )}
    </>
  );
}
