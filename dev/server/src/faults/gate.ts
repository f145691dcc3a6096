export interface Hold {
  /** Settles when a request has come to wait. */
  reached: Promise<void>;
  release(): void;
}

/** Lets a test stop requests at one point, so that it can look at the state before it. */
export class Gate {
  #opened = Promise.resolve();
  #open?: () => void;
  #arrive?: () => void;

  close(): Hold {
    this.open();
    this.#opened = new Promise((resolve) => (this.#open = resolve));
    return {
      reached: new Promise((resolve) => (this.#arrive = resolve)),
      release: () => this.open(),
    };
  }

  open(): void {
    this.#open?.();
  }

  pass(): Promise<void> {
    this.#arrive?.();
    return this.#opened;
  }
}
