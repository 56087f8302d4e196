import type { paths } from '@childminder/api';
import { uniqueById } from '@childminder/core/lists';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Moment } from './moment';
import { Problem } from './problem';
import { api, dataOf } from './server';
import { useText } from './text';

const POLL_MS = 5000;

type InboxThread =
  paths['/support/threads']['get']['responses'][200]['content']['application/json']['threads'][number];

interface InboxProps {
  readonly openThreadId: string | undefined;
}

function ThreadGroup({
  title,
  threads,
  openThreadId,
}: InboxProps & { readonly title: string; readonly threads: readonly InboxThread[] }): ReactNode {
  const t = useText().thread;
  if (threads.length === 0) return null;
  return (
    <>
      <h2>{title}</h2>
      <ul aria-label={title}>
        {threads.map(({ id, email, waitingSince, lastMessage }) => (
          <li key={id}>
            <a href={`#${id}`} aria-current={id === openThreadId} data-waiting={waitingSince !== null}>
              <span className="address">{email}</span> <Moment at={waitingSince ?? lastMessage.sentAt} />{' '}
              <span className="preview">{lastMessage.body || t.photo}</span>
            </a>
          </li>
        ))}
      </ul>
    </>
  );
}

export function Inbox({ openThreadId }: InboxProps): ReactNode {
  const { inbox: t, loading } = useText();
  const [search, setSearch] = useState('');
  const inbox = useInfiniteQuery({
    queryKey: ['threads', 'inbox', search],
    queryFn: ({ pageParam: offset }) =>
      dataOf(api.GET('/support/threads', { params: { query: { search, offset } } })),
    initialPageParam: 0,
    getNextPageParam: ({ hasMore, threads }, _pages, offset) =>
      hasMore ? offset + threads.length : undefined,
    placeholderData: keepPreviousData,
    refetchInterval: POLL_MS,
  });
  // A thread that moved between two requests can be on two pages.
  const threads = uniqueById(inbox.data?.pages.flatMap((page) => page.threads) ?? []);

  return (
    <nav className="inbox" aria-label={t.title}>
      <input
        type="search"
        aria-label={t.search}
        placeholder={t.search}
        maxLength={254}
        value={search}
        onChange={(event) => setSearch(event.target.value)}
      />
      <Problem error={inbox.error} />
      {inbox.isPending && <p className="quiet">{loading}</p>}
      {inbox.isSuccess && threads.length === 0 && <p className="quiet">{search ? t.noMatch : t.empty}</p>}
      <ThreadGroup
        title={t.waiting}
        threads={threads.filter((it) => it.waitingSince)}
        openThreadId={openThreadId}
      />
      <ThreadGroup
        title={t.answered}
        threads={threads.filter((it) => !it.waitingSince)}
        openThreadId={openThreadId}
      />
      {inbox.hasNextPage && (
        <button type="button" onClick={() => inbox.fetchNextPage()}>
          {t.more}
        </button>
      )}
    </nav>
  );
}
