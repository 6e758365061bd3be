/** A computation that yields its completed fraction, so that its caller can pause between steps. */
export type Steps<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 250;

export function* visitInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Steps<void> {
  for (const [index, item] of items.entries()) {
    visitItem(item, index);
    if ((index + 1) % ITEMS_PER_STEP === 0) yield (index + 1) / items.length;
  }
}

/** Maps the progress of `steps` to the part of the whole from `start` to `end`. */
export function* scaleSteps<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
