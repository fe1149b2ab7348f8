export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: readonly number[]): number {
  return values.length ? sum(values) / values.length : 0;
}

export function median(values: readonly number[]): number {
  return new Float64Array(values).sort()[values.length >> 1] ?? 0;
}

export function share<T>(values: readonly T[], test: (value: T) => unknown): number {
  return values.length ? values.filter(test).length / values.length : 0;
}

export function weightedMean<T>(
  values: readonly T[],
  valueOf: (value: T) => number,
  weightOf: (value: T) => number,
): number {
  return sum(values.map((value) => valueOf(value) * weightOf(value))) / (sum(values.map(weightOf)) || 1);
}

export function minBy<T>(values: readonly T[], cost: (value: T) => number): T | undefined {
  const costs = values.map(cost);
  return values[costs.indexOf(Math.min(...costs))];
}
