import { dequal } from 'dequal';
import { formatCents, formatKm } from '../amounts';
import { categoriesOf } from '../categories';
import { formatDay, formatDuration, formatMonth, weekdayName } from '../dates';
import type { Language } from '../language';
import type { AnyRecord, Books } from '../records';
import { isSetupCopy } from '../tax';
import { recordText } from './record-text';

export interface Fact {
  readonly label: string;
  readonly value: string;
}

type Fields = Readonly<Record<string, unknown>>;

const CHOICE_FIELDS = ['absence', 'activity', 'deductibility', 'side', 'status', 'type', 'weeks'];
const NAME_FIELDS = [
  'name',
  'title',
  'description',
  'counterparty',
  'bureau',
  'shop',
  'to',
  'childId',
  'year',
];
const DAY = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

function lookUp(names: Readonly<Record<string, string>>, key: string): string | undefined {
  return Object.hasOwn(names, key) ? names[key] : undefined;
}

/** Puts any record into her words. A field's name carries its unit, which tells how to show its value. */
export class RecordWords {
  private readonly text: (typeof recordText)[Language];

  constructor(
    private readonly books: Books,
    private readonly language: Language,
  ) {
    this.text = recordText[language];
  }

  /** Such as `Kosten · Luiers · 4 maart 2026`. */
  title(record: AnyRecord): string {
    const fields: Fields = record;
    const named = [NAME_FIELDS.find((field) => fields[field]), 'date' in record && 'date'];
    const kind = lookUp(this.text.kinds, record.kind) ?? this.text.otherKind;
    if (record.kind === 'situation' && isSetupCopy(record)) return `${kind} · ${this.text.earlierYears}`;
    return [kind, ...named.flatMap((field) => (field ? this.value(field, fields[field]) : []))].join(' · ');
  }

  label(field: string): string {
    return lookUp(this.text.fields, field) ?? this.text.otherField;
  }

  /** Those of these fields that the record has. */
  facts(record: Fields, fields: readonly string[]): Fact[] {
    return fields.filter((field) => record[field] !== undefined).map((field) => this.fact(record, field));
  }

  /** The fields in which `record` differs from `other`, in the same order from either side. */
  differences(record: Fields, other: Fields, order: readonly string[]): Fact[] {
    return order
      .filter((field) => !dequal(record[field], other[field]))
      .map((field) => this.fact(record, field));
  }

  private fact(record: Fields, field: string): Fact {
    return { label: this.label(field), value: this.value(field, record[field]) };
  }

  private value(field: string, value: unknown): string {
    if (typeof value === 'boolean') return value ? this.text.yes : this.text.no;
    if (typeof value === 'number') return this.number(field, value);
    if (!value) return field === 'expected' ? this.text.no : this.text.empty;
    if (typeof value === 'string') return this.string(field, value);
    if (Array.isArray(value))
      return value.map((item) => this.value(field, item)).join('; ') || this.text.empty;
    return this.group(field, value as Fields);
  }

  private number(field: string, value: number): string {
    if (/cents/i.test(field)) return formatCents(value, this.language);
    if (/minutes$/i.test(field)) return formatDuration(value, this.language);
    if (/km$/i.test(field)) return formatKm(value, this.language);
    if (field === 'weekday') return weekdayName(value, this.language);
    return field.endsWith('Pct') ? `${value}%` : String(value);
  }

  private string(field: string, value: string): string {
    const { books, language, text } = this;
    if (field === 'childId') return books.child.find(({ id }) => id === value)?.name ?? text.kinds.child;
    if (field === 'categoryId') {
      return (
        categoriesOf(books.category).all.find(({ id }) => id === value)?.name[language] ?? text.otherField
      );
    }
    if (field === 'linkedId') {
      const booking = [...books.expense, ...books.income].find(({ id }) => id === value);
      return booking ? this.title(booking) : text.otherField;
    }
    if (field === 'month') return formatMonth(value, language);
    if (CHOICE_FIELDS.includes(field)) return lookUp(text.choices, value) ?? value;
    return DAY.test(value) ? formatDay(value, language) : value;
  }

  private group(field: string, fields: Fields): string {
    // The entries would fill a screen, and the amount beside them tells the same.
    if (field === 'fromHours') {
      return `${this.value('month', fields.month)}, ${this.text.timesOfCare(Object(fields.entries).length)}`;
    }
    return Object.entries(fields)
      .filter(([name]) => name !== 'id')
      .map(([name, value]) =>
        [lookUp(this.text.fields, name), this.value(name, value)].filter(Boolean).join(' '),
      )
      .join(', ');
  }
}
