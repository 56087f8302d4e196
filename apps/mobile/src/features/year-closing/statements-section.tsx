import type { StatementCheck, StatementChecks } from '@childminder/core/year-closing';
import type { ReactNode } from 'react';
import { AddRow, Section, useFormat, useGo, useText } from '@/ui';
import { StatusRow } from './status-row';
import { closingText } from './text';

export function useVerdict(): (check: StatementCheck) => string {
  const t = useText(closingText).statements;
  const { cents } = useFormat();
  return ({ agrees, differenceCents }) => {
    if (agrees) return t.agrees;
    return differenceCents > 0 ? t.tooLittle(cents(differenceCents)) : t.tooMuch(cents(-differenceCents));
  };
}

export function StatementsSection({
  checks,
  missingBureaus,
  isClosed,
}: StatementChecks & { readonly isClosed: boolean }): ReactNode {
  const t = useText(closingText).statements;
  const verdictOn = useVerdict();
  const go = useGo();
  if (isClosed && checks.length === 0) return null;

  return (
    <Section title={t.title} note={t.note}>
      {checks.map((check) => (
        <StatusRow
          key={check.statement.id}
          isFine={check.agrees}
          title={check.statement.bureau}
          subtitle={verdictOn(check)}
          onPress={() => go.to('AnnualStatement', { id: check.statement.id })}
        />
      ))}
      {!isClosed && (
        <>
          {missingBureaus.map((bureau) => (
            <StatusRow
              key={bureau}
              isFine={false}
              title={bureau}
              subtitle={t.missing}
              onPress={() => go.to('AnnualStatementForm', { bureau })}
            />
          ))}
          <AddRow label={t.add} onPress={() => go.to('AnnualStatementForm')} />
        </>
      )}
    </Section>
  );
}
