import {
  appendEntry,
  createEntry,
  discardEntry,
  resetFailures,
} from './queueEntries';
import { QueueSender } from './QueueSender';
import { QueueStore } from './QueueStore';
import type {
  MutationPayload,
  PricesPayload,
  QueuedMutation,
  SendResult,
  SubmitOutcome,
} from './queueTypes';
import type { SendDependencies, StepResult } from './sendEntry';

/** How long a form waits for the server before its entry is shown as waiting to send. */
export const SUBMIT_TIMEOUT_MS = 4_000;

const NO_ENTRIES: QueuedMutation[] = [];

function convertToRejection(error: unknown): SubmitOutcome {
  return { status: 'rejected', error };
}

export interface QueueDependencies extends SendDependencies {
  /** Called for a rejection that no `submit` call was waiting for. */
  onBackgroundRejection: (entry: QueuedMutation) => void;
}

/**
 * Persists each add, then sends it. One instance serves every account in turn, so a
 * callback that was created before sign-in still reaches the member's queue.
 */
export class OfflineQueue {
  private account: { store: QueueStore; sender: QueueSender } | null = null;
  private readonly listeners = new Set<() => void>();
  private readonly waiters = new Map<
    string,
    (outcome: SubmitOutcome) => void
  >();

  constructor(private readonly dependencies: QueueDependencies) {}

  /** Loads the account's stored entries and starts sending them. */
  async open(accountId: string): Promise<void> {
    const { fileStore } = this.dependencies;
    const store = new QueueStore(accountId, fileStore, () => this.notify());
    const sender = new QueueSender(store, this.dependencies, {
      onStepSent: (entry, step) => this.handleStepSent(entry, step),
      onRejected: (entry, error) => this.handleRejected(entry, error),
      onIdle: () => [...this.waiters.keys()].forEach(id => this.release(id)),
    });
    this.account = { store, sender };
    await store.update(entries => entries);
    this.flush();
  }

  /** Stops sending. The entries stay stored until the same account is opened again. */
  close(): void {
    this.account?.sender.stop();
    this.account = null;
    this.notify();
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getEntries = (): QueuedMutation[] =>
    this.account?.store.entries ?? NO_ENTRIES;

  getResult(clientId: string): SendResult | undefined {
    return this.account?.store.results.get(clientId);
  }

  flush(): void {
    void this.account?.sender.flush();
  }

  /** Resolves with the entry's client id once it is persisted. */
  async enqueue(payload: MutationPayload): Promise<string> {
    const { clientId } = await this.persist(payload);
    this.flush();
    return clientId;
  }

  /**
   * Enqueues, then waits briefly for the server. If the entry is rejected in that time, or
   * cannot be persisted, it is not kept, because the caller's form still holds it.
   */
  submit(payload: PricesPayload): Promise<SubmitOutcome> {
    return this.sendAndWait(payload).catch(convertToRejection);
  }

  /** Submits a corrected entry. The original is undone only once the correction is accepted. */
  async replace(
    original: QueuedMutation,
    payload: PricesPayload,
  ): Promise<SubmitOutcome> {
    try {
      await this.getStore().updateEntry(original.clientId, entry =>
        entry.status === 'pending' ? { ...entry, status: 'setAside' } : entry,
      );
      const outcome = await this.sendAndWait(payload, original.createdAt);
      if (outcome.status !== 'rejected') {
        await this.undo(original.clientId);
      }
      return outcome;
    } catch (error) {
      return convertToRejection(error);
    }
  }

  async retry(clientId: string): Promise<void> {
    await this.getStore().updateEntry(clientId, resetFailures);
    this.flush();
  }

  /** Drops what is left of an entry, and whatever a lost response may have saved. */
  async discard(clientId: string): Promise<void> {
    await this.getStore().updateEntry(clientId, discardEntry);
    this.flush();
  }

  /** Takes an entry back, whether it is waiting or sent. Works offline. */
  async undo(clientId: string): Promise<void> {
    const store = this.getStore();
    await store.updateEntry(clientId, discardEntry);
    const result = store.results.get(clientId);
    if (result) {
      const removal = createEntry(this.dependencies.random.createUuid(), {
        kind: 'removal',
        reportIds: result.reportIds,
        photoId: result.photoId ?? null,
      });
      await store.update(entries => [...entries, removal]);
    }
    this.flush();
  }

  /** Deletes the account's entries and photos without sending them, for account deletion. */
  async clear(): Promise<void> {
    await this.getStore().update(() => []);
  }

  private getStore(): QueueStore {
    if (!this.account) {
      throw new Error('The offline queue was used with no member signed in.');
    }
    return this.account.store;
  }

  private async sendAndWait(payload: PricesPayload, createdAt?: string) {
    const { clientId } = await this.persist(payload, createdAt);
    const timer = setTimeout(() => this.release(clientId), SUBMIT_TIMEOUT_MS);
    const outcome = await new Promise<SubmitOutcome>(resolve => {
      this.waiters.set(clientId, resolve);
      this.flush();
    });
    clearTimeout(timer);
    if (outcome.status === 'rejected') {
      await this.discard(clientId);
    }
    return outcome;
  }

  private async persist(payload: MutationPayload, createdAt?: string) {
    const store = this.getStore();
    const entry = createEntry(
      this.dependencies.random.createUuid(),
      await this.copyPhoto(payload),
      createdAt,
    );
    await store.update(entries => appendEntry(entries, entry));
    return entry;
  }

  /** If the copy fails, the price is still queued, and a lost photo is reported when it is sent. */
  private async copyPhoto(payload: MutationPayload): Promise<MutationPayload> {
    if (payload.kind !== 'priceReport' || !payload.photo) {
      return payload;
    }
    const photo = await this.dependencies.fileStore
      .persistPhoto(payload.photo)
      .catch(() => payload.photo);
    return { ...payload, photo };
  }

  private handleStepSent(entry: QueuedMutation, { result }: StepResult) {
    if (result) {
      const { clientId } = entry;
      this.settle(clientId, { status: 'sent', clientId, result });
    }
    if (entry.payload.kind !== 'vote') {
      // A price shows on most screens. Only the mounted queries are refetched.
      void this.dependencies.queryClient.invalidateQueries();
    }
  }

  private handleRejected(entry: QueuedMutation, error: unknown): void {
    if (this.waiters.has(entry.clientId)) {
      this.settle(entry.clientId, convertToRejection(error));
    } else {
      this.dependencies.onBackgroundRejection(entry);
    }
  }

  private release(clientId: string): void {
    this.settle(clientId, { status: 'waiting', clientId });
  }

  private settle(clientId: string, outcome: SubmitOutcome): void {
    this.waiters.get(clientId)?.(outcome);
    this.waiters.delete(clientId);
  }

  private notify(): void {
    this.listeners.forEach(listener => listener());
  }
}
