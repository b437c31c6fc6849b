import { yieldToEventLoop } from './yieldToEventLoop';

/** Limits how often a long task yields, because each yield can wait for the next display frame. */
export class YieldTimer {
  private lastYieldMs = Date.now();

  constructor(private readonly intervalMs: number) {}

  isDue(): boolean {
    return Date.now() - this.lastYieldMs >= this.intervalMs;
  }

  async yieldAndRestart(): Promise<void> {
    await yieldToEventLoop();
    this.lastYieldMs = Date.now();
  }
}
