import * as z from 'zod';
import { stored } from '../../fields';

export function defineKind<const Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
): z.ZodObject<{ id: z.ZodString; kind: z.ZodLiteral<Kind> } & Shape> {
  return z.object({ id: stored.id, kind: z.literal(kind), ...shape });
}
