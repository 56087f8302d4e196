import { agentReply } from '@childminder/core/chat';
import { MAX_NOTE_LENGTH } from '@childminder/core/fields';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { v4 as newId } from 'uuid';
import { Problem } from './problem';
import { api, dataOf, refreshThreads } from './server';
import { type Draft, setDraft, useSession } from './session';
import { useText } from './text';

export function ReplyForm({ threadId }: { readonly threadId: string }): ReactNode {
  const t = useText().thread;
  const draft = useSession(({ drafts }) => drafts[threadId]);
  const sending = useMutation({
    mutationFn: (body: Draft) =>
      dataOf(api.POST('/support/threads/{threadId}/messages', { params: { path: { threadId } }, body })),
    onSuccess: () => {
      setDraft(threadId, undefined);
      void refreshThreads();
    },
  });
  const reply = agentReply.safeParse(draft).data;
  const isTooLong = (draft?.body.length ?? 0) > MAX_NOTE_LENGTH;

  return (
    <form
      className="reply"
      onSubmit={(event) => {
        event.preventDefault();
        if (reply && !sending.isPending) sending.mutate(reply);
      }}
    >
      <label>
        {t.reply}
        <textarea
          rows={3}
          value={draft?.body ?? ''}
          readOnly={sending.isPending}
          aria-invalid={isTooLong}
          onChange={(event) => setDraft(threadId, { id: newId(), body: event.target.value })}
          onKeyDown={(event) => {
            if (event.key === 'Enter' && (event.ctrlKey || event.metaKey))
              event.currentTarget.form?.requestSubmit();
          }}
        />
      </label>
      <Problem error={isTooLong ? t.tooLong : sending.error} />
      <div className="reply-actions">
        <span className="quiet">{t.shortcut}</span>
        <button type="submit" className="primary" disabled={!reply} aria-busy={sending.isPending}>
          {t.send}
        </button>
      </div>
    </form>
  );
}
