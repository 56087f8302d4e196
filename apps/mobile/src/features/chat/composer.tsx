import { newMessage } from '@childminder/core/chat';
import { MAX_NOTE_LENGTH } from '@childminder/core/fields';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '@/data';
import { deviceFiles } from '@/platform/device-files';
import { newId } from '@/platform/ids';
import { Button, IconButton, Input, layoutStyles, Notice, space, useProblemText, useText } from '@/ui';
import { sendMessageJob } from './chat-extension';
import { ChatPhoto } from './chat-photo';
import { chatText } from './text';
import { EMPTY_DRAFT, useDraft } from './use-draft';
import { usePickPhoto } from './use-pick-photo';

const PREVIEW_SIZE = 56;
const BOX_LINES = 3;

export function Composer(): ReactNode {
  const t = useText(chatText);
  const describe = useProblemText();
  const { queue, userId } = useStore();
  const pickPhoto = usePickPhoto();
  const [draft, change] = useDraft();
  const [problem, setProblem] = useState<string>();
  const { body, attachmentKey } = draft;
  const isTooLong = body.length > MAX_NOTE_LENGTH;
  const shownProblem = isTooLong ? t.tooLong : problem;

  const addPhoto = async (): Promise<void> => {
    const photo = await pickPhoto();
    setProblem(photo.ok ? undefined : photo.problem);
    if (photo.ok) change({ attachmentKey: photo.value });
  };
  const removePhoto = (id: string): Promise<void> => {
    change({ attachmentKey: null });
    return deviceFiles(userId).remove(id);
  };
  const send = async (): Promise<void> => {
    const message = newMessage.safeParse({ ...draft, id: newId() }).data;
    if (!message) return;
    change(EMPTY_DRAFT);
    const queued = await queue.add(sendMessageJob, message.id, message);
    setProblem(queued.ok ? undefined : describe(queued.problem));
    if (!queued.ok) change(draft);
  };

  return (
    <>
      {shownProblem !== undefined && <Notice tone="danger" text={shownProblem} />}
      {attachmentKey !== null && (
        <View style={styles.line}>
          <ChatPhoto id={attachmentKey} size={PREVIEW_SIZE} />
          <Button look="plain" label={t.removePhoto} onPress={() => removePhoto(attachmentKey)} />
        </View>
      )}
      <View style={[styles.line, styles.toEdges]}>
        <IconButton
          icon={ImagePlus}
          label={t.addPhoto}
          disabled={attachmentKey !== null}
          onPress={addPhoto}
        />
        <View style={layoutStyles.fill}>
          <Input
            multiline
            numberOfLines={BOX_LINES}
            label={t.field}
            placeholder={t.field}
            invalid={isTooLong}
            value={body}
            onChangeText={(typed) => change({ body: typed })}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          label={t.send}
          disabled={isTooLong || (!body.trim() && !attachmentKey)}
          onPress={send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  toEdges: { marginHorizontal: -space.md },
});
