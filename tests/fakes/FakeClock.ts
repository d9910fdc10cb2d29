import type { Clock } from '../../src/platform/Clock';

export class FakeClock implements Clock {
  private nowMs: number;

  /** `now` is an ISO 8601 time; without an offset it is local. */
  constructor(now: string) {
    this.nowMs = Date.parse(now);
  }

  getNow() {
    return new Date(this.nowMs);
  }

  setNow(now: string) {
    this.nowMs = Date.parse(now);
  }

  advanceMinutes(minuteCount: number) {
    this.nowMs += minuteCount * 60_000;
  }
}
