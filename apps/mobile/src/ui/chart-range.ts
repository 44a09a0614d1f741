/** A chart's height spans at least this share of its figures, so that a small move looks small. */
const LEAST_SPAN = 0.02;

/** The figures at the bottom and the top of a chart. */
export function chartRange(values: number[]): { min: number; max: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, max * LEAST_SPAN - (max - min)) / 2;
  return { min: min - margin, max: max + margin };
}
