/** Persistent key-value storage. Each method rejects on failure. */
export interface Store {
  /** Resolves to `null` if `key` is absent. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface Clock {
  /** Milliseconds since an arbitrary origin; independent of the device's date. */
  getMonotonicMs(): number;
  getDate(): Date;
}

/** One output channel (sound or vibration), or several combined. Never throws. */
export interface Feedback {
  playClick(): void;
  playSuccess(): void;
  playError(): void;
}

/** Reports whether the app is in the foreground and has input focus. */
export interface AppActivity {
  isActive(): boolean;
  /** Calls `listener` after each change. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface ScreenReader {
  /** Speaks `message` after any speech in progress. */
  announceMessage(message: string): void;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export type Services = {
  store: Store;
  clock: Clock;
  sound: Feedback;
  vibration: Feedback;
  appActivity: AppActivity;
  screenReader: ScreenReader;
  /** Returns the seed for the problems of a new session. */
  createSeed(): number;
};
