export type LifecycleEvent = 'foreground' | 'background';

export interface Lifecycle {
  /** Returns an unsubscribe function. */
  subscribe(listener: (event: LifecycleEvent) => void): () => void;
  hideSplashScreen(): void;
  /** Restarts the JavaScript runtime, which is the only way to clear Hermes' cached time zone. */
  reloadApp(): Promise<void>;
}
