import { bundledTable, taxTableSchema } from '@childminder/core/tax';
import * as z from 'zod';
import type { App } from '../http/app';
import { defineProblem, ProblemError } from '../http/problem';

const NO_TABLE = defineProblem(404, 'no-tax-table', {
  nl: 'Voor dit jaar zijn er geen belastingtarieven.',
  en: 'There is no tax table for this year.',
});

const schema = {
  summary: "A year's tax table.",
  params: z.object({ year: z.coerce.number().int() }),
  response: { 200: taxTableSchema },
};

export function taxParamsRoutes(app: App): void {
  app.get('/tax-params/:year', { config: { access: 'childminder' }, schema }, async ({ params }) => {
    const table = bundledTable(params.year);
    if (!table) throw new ProblemError(NO_TABLE, { field: 'year' });
    return table;
  });
}
