/** No average or ranking is reported from fewer records than this. */
export const MIN_SAMPLE_SIZE = 3;

export interface Figure<Value> {
  sampleSize: number;
  /** `undefined` while `sampleSize` is below `MIN_SAMPLE_SIZE`. */
  value: Value | undefined;
}

export interface RatingPair {
  before: number;
  after: number;
}

export function createFigure<Value>(value: Value | undefined, sampleSize: number): Figure<Value> {
  return { sampleSize, value: sampleSize >= MIN_SAMPLE_SIZE ? value : undefined };
}

export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function calculateMeanPair(pairs: readonly RatingPair[]): RatingPair {
  return {
    before: calculateMean(pairs.map(({ before }) => before)),
    after: calculateMean(pairs.map(({ after }) => after)),
  };
}

export function filterCompletePairs(pairs: readonly Partial<RatingPair>[]): RatingPair[] {
  return pairs.flatMap(({ before, after }) =>
    before === undefined || after === undefined ? [] : [{ before, after }],
  );
}
