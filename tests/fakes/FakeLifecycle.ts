import type { Lifecycle, LifecycleEvent } from '../../src/platform/Lifecycle';

export class FakeLifecycle implements Lifecycle {
  isSplashScreenVisible = true;
  reloadCount = 0;

  private readonly listeners = new Set<(event: LifecycleEvent) => void>();

  emitEvent(event: LifecycleEvent) {
    for (const listener of [...this.listeners]) listener(event);
  }

  subscribe(listener: (event: LifecycleEvent) => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  hideSplashScreen() {
    this.isSplashScreenVisible = false;
  }

  async reloadApp() {
    this.reloadCount += 1;
  }
}
