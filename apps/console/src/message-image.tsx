import type { ChatMessage } from '@childminder/core/chat';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { api, dataOf } from './server';
import { useText } from './text';

function useObjectUrl(blob: Blob | undefined): string | undefined {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    if (!blob) return;
    const made = URL.createObjectURL(blob);
    setUrl(made);
    return () => URL.revokeObjectURL(made);
  }, [blob]);
  return url;
}

/** Fetched by hand, since an `img` cannot send the token. */
export function MessageImage({
  message: { threadId, id: messageId },
}: {
  readonly message: ChatMessage;
}): ReactNode {
  const t = useText().thread;
  const image = useQuery({
    queryKey: ['image', threadId, messageId],
    queryFn: () =>
      dataOf(
        api.GET('/support/threads/{threadId}/messages/{messageId}/image', {
          params: { path: { threadId, messageId } },
          parseAs: 'blob',
        }),
      ),
    staleTime: Number.POSITIVE_INFINITY,
  });
  const url = useObjectUrl(image.data);

  if (image.isError) {
    return (
      <button type="button" onClick={() => image.refetch()}>
        {t.photoFailed}
      </button>
    );
  }
  return (
    <div className="photo">
      {url && (
        <a href={url} target="_blank" rel="noreferrer">
          <img src={url} alt={t.photo} />
        </a>
      )}
    </div>
  );
}
