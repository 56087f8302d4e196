import { type ChatMessage, catchUp, EMPTY_THREAD, type Thread } from '@childminder/core/chat';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { MessageImage } from './message-image';
import { Moment } from './moment';
import { Problem } from './problem';
import { ReplyForm } from './reply-form';
import { api, dataOf, queryClient, Refusal, refreshThreads } from './server';
import { useText } from './text';

const POLL_MS = 3000;

interface NamedThread extends Thread {
  readonly email: string;
}

async function fetchThread(threadId: string): Promise<NamedThread> {
  let email = '';
  const held = queryClient.getQueryData<NamedThread>(['threads', threadId]) ?? EMPTY_THREAD;
  const thread = await catchUp(held, async (after) => {
    const page = await dataOf(
      api.GET('/support/threads/{threadId}/messages', { params: { path: { threadId }, query: { after } } }),
    );
    email = page.email;
    return page;
  });
  return { ...thread, email };
}

function Bubble({ message }: { readonly message: ChatMessage }): ReactNode {
  const t = useText().thread;
  return (
    <li className="bubble" data-sender={message.sender}>
      {message.attachmentKey && <MessageImage message={message} />}
      {message.body && <p>{message.body}</p>}
      <small>
        {t.senders[message.sender]} · <Moment at={message.sentAt} />
      </small>
    </li>
  );
}

export function ThreadView({ threadId }: { readonly threadId: string }): ReactNode {
  const { thread: t, loading } = useText();
  const { data, error } = useQuery({
    queryKey: ['threads', threadId],
    queryFn: () => fetchThread(threadId),
    refetchInterval: POLL_MS,
  });
  const settling = useMutation({
    mutationFn: (sequence: number) =>
      dataOf(
        api.POST('/support/threads/{threadId}/settle', {
          params: { path: { threadId } },
          body: { sequence },
        }),
      ),
    onSuccess: refreshThreads,
  });
  // When she deletes her account, her messages must leave an open console too.
  const thread = error instanceof Refusal && error.problem.status === 404 ? undefined : data;

  return (
    <section className="thread" aria-label={thread?.email}>
      <div className="thread-head">
        <a href="#inbox" className="back">
          {t.back}
        </a>
        {thread ? <h2>{thread.email}</h2> : !error && <p className="quiet">{loading}</p>}
        {thread?.awaitsReply && (
          <button type="button" onClick={() => settling.mutate(thread.messages.length)}>
            {t.settle}
          </button>
        )}
      </div>
      <Problem error={error ?? settling.error} />
      {thread && (
        <>
          {/* biome-ignore lint/a11y/noNoninteractiveTabindex: the keyboard must be able to scroll it */}
          <div role="log" aria-label={t.messages} tabIndex={0} className="messages">
            <ol>
              {thread.messages.map((message) => (
                <Bubble key={message.id} message={message} />
              ))}
            </ol>
          </div>
          <ReplyForm threadId={threadId} />
        </>
      )}
    </section>
  );
}
