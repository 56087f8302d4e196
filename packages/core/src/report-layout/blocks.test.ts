import fc from 'fast-check';
import { expect, test } from 'vitest';
import { facts, fileNameOf, note, paragraph, reportPage, table } from '.';

function pageWith(text: string): string {
  return reportPage({
    language: 'nl',
    title: text,
    subtitle: text,
    fileName: 'report.pdf',
    blocks: [
      paragraph(text),
      note(text),
      facts([[text, text]], text),
      table({
        heading: text,
        columns: [{ title: text }],
        rows: [[text], { total: [text] }, { group: text }],
      }),
    ],
  });
}

const tagsOf = (html: string): string[] => html.match(/<[^>]*>/g)?.filter((tag) => tag !== '<br>') ?? [];

test('her text never adds a tag or an attribute to a report', () => {
  const unit = fc.constantFrom('<', '>', '&', '"', '</td>', '<img src="file:///a">', '\n', 'ğ');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), (text) => {
      expect(tagsOf(pageWith(text))).toEqual(tagsOf(pageWith('plain')));
    }),
  );
});

test('a line break stays and a control character becomes a space', () => {
  expect(paragraph('Dorpsstraat 1\r\nEde\u0018 & co').markup).toContain('Dorpsstraat 1<br>Ede  &amp; co');
});

test('columns without a width share what is left', () => {
  const { markup } = table({ columns: [{ widthPct: 20 }, {}, {}], rows: [['a', 'b', 'c']] });
  expect(markup).toContain('<col width="20%"><col width="40%"><col width="40%">');
});

test('a table without rows prints nothing, not even its heading', () => {
  expect(facts([['IBAN', undefined]], 'Gegevens').markup).toBe('');
});

test('a file name holds no path, accent or space', () => {
  expect(fileNameOf(['Bonnenboek', 2026, '../Ayşe Doğan?'], 'pdf')).toBe('Bonnenboek-2026-Ayse-Dogan.pdf');
  expect(fileNameOf(['Łucja Yıldız'], 'pdf')).toBe('Lucja-Yildiz.pdf');
});
