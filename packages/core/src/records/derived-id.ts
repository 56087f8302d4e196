import { v5 as nameBasedUuid } from 'uuid';

const NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-d2b7e4a19f68';

/** The same parts give the same id on every device, so doing a thing twice makes one record. */
export function derivedId(...parts: readonly (string | number)[]): string {
  return nameBasedUuid(JSON.stringify(parts), NAMESPACE);
}
