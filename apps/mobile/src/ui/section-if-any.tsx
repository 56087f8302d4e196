import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { Box } from '@/platform/elements';
import { Section } from './section';

const CountRows = createContext<((update: (count: number) => number) => void) | undefined>(undefined);

export function useCountAsRow(): void {
  const setCount = use(CountRows);
  useLayoutEffect(() => {
    setCount?.((count) => count + 1);
    return () => setCount?.((count) => count - 1);
  }, [setCount]);
}

/** A `Section` whose children each decide whether they have a row to show. Without any, it is not there. */
export function SectionIfAny({
  title,
  children,
}: {
  readonly title?: string;
  readonly children: ReactNode;
}): ReactNode {
  const [count, setCount] = useState(0);
  return (
    <Box style={count === 0 && { display: 'none' }}>
      <Section title={title}>
        <CountRows value={setCount}>{children}</CountRows>
      </Section>
    </Box>
  );
}
