const YEARS_TO_KEEP = 7;

/** Next year, this year and the seven that she must keep, newest first; always with the year in view. */
export function selectableYears(currentYear: number, yearInView: number): number[] {
  const years = Array.from({ length: YEARS_TO_KEEP + 2 }, (_, index) => currentYear + 1 - index);
  return [...new Set([...years, yearInView])].sort((a, b) => b - a);
}
