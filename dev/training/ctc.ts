/**
 * The CTC loss: minus the log of the summed chance of every way to spread a label over the steps.
 * Class 0 is the blank.
 */

function softmax(scores: Float32Array): void {
  let [top, total] = [-Infinity, 0];
  for (const score of scores) top = Math.max(top, score);
  for (let at = 0; at < scores.length; at++)
    total += scores[at] = Math.exp((scores[at] ?? 0) - top) + 1e-12;
  for (let at = 0; at < scores.length; at++) scores[at] = (scores[at] ?? 0) / total;
}

/** For each step and state, the chance of reaching that state, not yet counting the step itself. */
function arrivals(steps: Float32Array[], states: number[]): number[][] {
  let reach = states.map((_, state) => Number(state < 2));
  return steps.map((chances) => {
    const before = reach;
    const held = states.map((label, state) => (before[state] ?? 0) * (chances[label] ?? 0));
    reach = states.map((label, state) => {
      const skipping = state > 1 && label !== states[state - 2] ? held[state - 2] : 0;
      return (held[state] ?? 0) + (state > 0 ? (held[state - 1] ?? 0) : 0) + (skipping ?? 0);
    });
    return before;
  });
}

/** Gives the loss, and turns each step's scores into its gradient. A label too long to fit has none. */
export function ctcGradient(steps: Float32Array[], label: number[]): number {
  steps.forEach(softmax);
  const states = [0, ...label.flatMap((index) => [index, 0])];
  const forward = arrivals(steps, states);
  const backward = arrivals(steps.toReversed(), states.toReversed()).reverse();
  let likelihood = 0;
  steps.forEach((chances, step) => {
    const through = states.map(
      (index, state) =>
        (forward[step]?.[state] ?? 0) *
        (chances[index] ?? 0) *
        (backward[step]?.at(-1 - state) ?? 0),
    );
    likelihood = through.reduce((a, b) => a + b);
    states.forEach((index, state) => {
      chances[index] = (chances[index] ?? 0) - (through[state] ?? 0) / likelihood;
    });
    if (likelihood === 0) chances.fill(0);
  });
  return likelihood === 0 ? 0 : -Math.log(likelihood);
}
