/** Returns 0 when `values` is empty. */
export function getQuantile(values: number[], quantile: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(values.length * quantile)] ?? 0;
}
