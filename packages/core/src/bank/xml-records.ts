import { SaxesParser } from 'saxes';
import { refuseFile } from '../import-tables';

const MAX_DEPTH = 50;

/** The texts within one element by their path, such as `BookgDt/Dt`. An attribute's path ends in `@Name`. */
export type XmlRecord = ReadonlyMap<string, readonly string[]>;

/** Hands over each element of these names as it closes, so a long file never stands in memory as a tree. */
export function readXmlRecords(
  xml: string,
  handlers: Readonly<Record<string, (record: XmlRecord) => void>>,
): void {
  const parser = new SaxesParser();
  const open: { name: string; path: string; record: Map<string, string[]> }[] = [];
  let text = '';

  const add = (record: Map<string, string[]>, path: string, value: string): void => {
    if (value && !record.get(path)?.push(value)) record.set(path, [value]);
  };
  const collect = (piece: string): void => {
    text += piece;
  };

  parser.on('error', () => refuseFile('file-damaged', parser.line));
  parser.on('text', collect);
  parser.on('cdata', collect);
  parser.on('opentag', (tag) => {
    if (open.length > MAX_DEPTH) refuseFile('file-damaged', parser.line);
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    const parent = Object.hasOwn(handlers, name) ? undefined : open.at(-1);
    const path = parent ? (parent.path && `${parent.path}/`) + name : '';
    const record = parent?.record ?? new Map<string, string[]>();
    for (const attribute in tag.attributes)
      add(record, `${path}@${attribute}`, tag.attributes[attribute] ?? '');
    open.push({ name, path, record });
    text = '';
  });
  parser.on('closetag', () => {
    const element = open.pop();
    if (element?.path) add(element.record, element.path, text.trim());
    else if (element && Object.hasOwn(handlers, element.name)) handlers[element.name]?.(element.record);
    text = '';
  });
  parser.write(xml).close();
}
