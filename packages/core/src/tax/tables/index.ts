// Written by scripts/list-tax-tables.ts from the files in this folder.
import type { TaxTable } from '../table';
import table2023 from './2023.json' with { type: 'json' };
import table2024 from './2024.json' with { type: 'json' };
import table2025 from './2025.json' with { type: 'json' };
import table2026 from './2026.json' with { type: 'json' };
import table2027 from './2027.json' with { type: 'json' };

// biome-ignore format: one year to a line
export const BUNDLED_TABLES: readonly TaxTable[] = [
  table2023,
  table2024,
  table2025,
  table2026,
  table2027,
];
