const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 30_000;

/** Runs a task when asked, never twice at once, and again with growing pauses for as long as it throws. */
export class RetryLoop {
  private running = false;
  private askedAgain = false;
  private enabled = false;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly task: () => Promise<void>) {}

  start(): void {
    this.enabled = true;
    this.failures = 0;
    this.kick();
  }

  stop(): void {
    this.enabled = false;
    clearTimeout(this.timer);
  }

  /** Any number of kicks during a run lead to one more run. */
  kick = (): void => {
    if (this.running) this.askedAgain = true;
    else if (this.enabled) void this.run();
  };

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    this.running = true;
    this.askedAgain = false;
    try {
      await this.task();
      this.failures = 0;
    } catch {
      // The spread keeps every phone from returning at the same instant after an outage.
      const wait = Math.min(FIRST_WAIT_MS * 2 ** this.failures++, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
      if (this.enabled) this.timer = setTimeout(this.kick, wait);
    }
    this.running = false;
    if (this.askedAgain) this.kick();
  }
}
