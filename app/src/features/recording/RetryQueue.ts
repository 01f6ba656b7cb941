import { createStore } from 'zustand/vanilla';

const RETRY_INTERVAL_MS = 2000;

/** Processes items one at a time, in order. An item that fails stays first, and is tried again. */
export class RetryQueue<Item> {
  readonly store = createStore(() => ({ isFailing: false }));
  private items: Item[] = [];
  private processing: Promise<void> | null = null;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly processItem: (item: Item) => Promise<void>) {}

  addItem(item: Item): void {
    this.items.push(item);
    if (!this.store.getState().isFailing) void this.flushItems();
  }

  /** Resolves when the queue is empty or an item fails. */
  async flushItems(): Promise<void> {
    if (this.items.length > 0) await (this.processing ??= this.processItems());
  }

  clearItems(): void {
    clearTimeout(this.retryTimeout);
    this.items = [];
    this.store.setState({ isFailing: false });
  }

  private async processItems(): Promise<void> {
    clearTimeout(this.retryTimeout);
    try {
      while (this.items.length > 0) {
        const [item] = this.items;
        await this.processItem(item);
        this.items = this.items.filter((queuedItem) => queuedItem !== item);
      }
      this.store.setState({ isFailing: false });
    } catch {
      this.store.setState({ isFailing: this.items.length > 0 });
      this.retryTimeout = setTimeout(() => this.flushItems(), RETRY_INTERVAL_MS);
    }
    this.processing = null;
  }
}
