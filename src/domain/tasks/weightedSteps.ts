import { createStepControl, type TaskControl } from './blockTask';
import { throwIfAborted } from './throwIfAborted';
import { yieldToEventLoop } from './yieldToEventLoop';

const STEPS_PER_YIELD = 20;

/**
 * Runs one step for each item in turn, with a share of the progress in proportion to the item's
 * weight. Rejects once the signal is aborted.
 */
export async function forEachWeighted<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  control: TaskControl,
  runStep: (item: Item, stepControl: TaskControl) => Promise<void> | void,
): Promise<void> {
  const totalWeight = items.reduce((sum, item) => sum + getWeight(item), 0) || 1;
  let progress = 0;
  for (const [index, item] of items.entries()) {
    throwIfAborted(control.signal);
    const endProgress = progress + getWeight(item) / totalWeight;
    await runStep(item, createStepControl(control, progress, endProgress));
    progress = endProgress;
    control.onProgress?.(progress);
    if ((index + 1) % STEPS_PER_YIELD === 0) await yieldToEventLoop();
  }
}
