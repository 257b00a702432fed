import { invalidateDependentQueries } from '../api/invalidation';
import { getHandler } from './mutations';
import type { SendDependencies, StepResult } from './mutations/types';
import {
  appendEntry,
  applyRestaurantDetails,
  createEntry,
  getNewRestaurant,
  getPhoto,
  isSendable,
} from './queueEntries';
import { QueueSender } from './QueueSender';
import { QueueStore } from './QueueStore';
import type {
  QueuedMutation,
  QueuedPayload,
  SendResult,
  SubmitOutcome,
  UndoOutcome,
} from './queueTypes';

/** How long a form waits for the server before its entry is shown as waiting to send. */
export const SUBMIT_TIMEOUT_MS = 4_000;

const NO_ENTRIES: QueuedMutation[] = [];

function convertToRejection(error: unknown): SubmitOutcome {
  return { status: 'rejected', error };
}

export interface QueueDependencies extends SendDependencies {
  /** Called for a rejection that no `submit` call was waiting for. */
  onBackgroundRejection: (entry: QueuedMutation, error: unknown) => void;
  /** Called for an error that retrying cannot fix, such as a programming error. */
  onException: (error: unknown) => void;
}

/**
 * Persists each mutation, then sends it. One instance serves every account in turn, so a
 * callback that was created before sign-in still reaches the user's queue.
 */
export class OfflineQueue {
  private account: { store: QueueStore; sender: QueueSender } | null = null;
  private readonly listeners = new Set<() => void>();
  private readonly idleListeners = new Set<() => void>();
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
      onException: this.dependencies.onException,
      onIdle: () => this.handleIdle(),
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

  findEntry(clientId: string | undefined): QueuedMutation | undefined {
    return this.getEntries().find(entry => entry.clientId === clientId);
  }

  getResult(clientId: string | undefined): SendResult | undefined {
    return clientId ? this.account?.store.results.get(clientId) : undefined;
  }

  /** The uploaded fraction of the entry's photo, or null unless it is in flight. */
  getUploadProgress(clientId: string): number | null {
    const upload = this.account?.store.upload;
    return upload?.clientId === clientId ? upload.fraction : null;
  }

  /** Keeps the entry's photo for a form that edits it, until the returned function is called. */
  retainPhoto({ payload }: QueuedMutation): (() => void) | undefined {
    const photo = getPhoto(payload);
    return photo ? this.account?.store.retainPhoto(photo) : undefined;
  }

  flush(): void {
    void this.account?.sender.flush();
  }

  /** Resolves with the entry's client id once it is persisted. */
  async enqueue(payload: QueuedPayload): Promise<string> {
    const { clientId } = await this.persist(payload);
    this.flush();
    return clientId;
  }

  /**
   * Enqueues, then waits briefly for the server. If the entry is rejected in that time, or
   * cannot be persisted, it is not kept, because the caller's form still holds it.
   */
  submit(payload: QueuedPayload): Promise<SubmitOutcome> {
    return this.sendAndWait(payload).catch(convertToRejection);
  }

  /** Submits an edited entry. An unsent original is kept until the replacement is accepted. */
  async replace(
    original: QueuedMutation,
    payload: QueuedPayload,
  ): Promise<SubmitOutcome> {
    try {
      await this.getStore().dispatch(original.clientId, {
        type: 'replacementSubmitted',
      });
      await this.enqueueUndoPayloads(original.clientId);
      const outcome = await this.sendAndWait(payload, original.createdAt);
      if (outcome.status !== 'rejected') {
        await this.discard(original.clientId);
      }
      return outcome;
    } catch (error) {
      return convertToRejection(error);
    }
  }

  /** `replace` if there is an `original`, else `submit`. For a `mutationFn`, so a rejection is thrown. */
  async submitOrThrow(payload: QueuedPayload, original?: QueuedMutation) {
    const outcome = await (original
      ? this.replace(original, payload)
      : this.submit(payload));
    if (outcome.status === 'rejected') {
      throw outcome.error;
    }
    return outcome;
  }

  async retry(clientId: string): Promise<void> {
    await this.getStore().dispatch(clientId, { type: 'retried' });
    this.flush();
  }

  /** Drops an entry's unsent steps, and reverts a step whose response was lost. */
  async discard(clientId: string): Promise<void> {
    await this.getStore().dispatch(clientId, { type: 'discarded' });
    this.flush();
  }

  /** Reverts an entry, whether it is queued or sent. Resolves with the client ids of the entries that do so. */
  async undo(clientId: string): Promise<string[]> {
    await this.getStore().dispatch(clientId, { type: 'discarded' });
    const removalIds = await this.enqueueUndoPayloads(clientId);
    this.flush();
    return [clientId, ...removalIds];
  }

  /** Calls `undo`, then waits briefly for the server. */
  async submitUndo(clientId: string): Promise<UndoOutcome> {
    const store = this.getStore();
    const reversalIds = await this.undo(clientId);
    const listReversals = () =>
      reversalIds.flatMap(id => store.findEntry(id) ?? []);
    if (listReversals().length > 0) {
      await this.waitUntilIdle();
    }
    const reversals = listReversals();
    if (reversals.length === 0) {
      return 'reverted';
    }
    return reversals.every(isSendable) ? 'waiting' : 'failed';
  }

  /** Deletes a signed-out account's entries and photos without sending them, for account deletion. */
  async clear(accountId: string): Promise<void> {
    const { fileStore } = this.dependencies;
    await new QueueStore(accountId, fileStore, () => {}).update(() => []);
  }

  private getStore(): QueueStore {
    if (!this.account) {
      throw new Error('The offline queue was used with no user signed in.');
    }
    return this.account.store;
  }

  private async enqueueUndoPayloads(clientId: string): Promise<string[]> {
    const store = this.getStore();
    const undoEntries = (store.undoPayloads.get(clientId) ?? []).map(payload =>
      createEntry(this.dependencies.random.createUuid(), payload),
    );
    await store.update(entries => [...entries, ...undoEntries]);
    store.undoPayloads.delete(clientId);
    return undoEntries.map(entry => entry.clientId);
  }

  /** Resolves when sending stops, or after `SUBMIT_TIMEOUT_MS`. */
  private async waitUntilIdle(): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    await new Promise<void>(resolve => {
      timer = setTimeout(resolve, SUBMIT_TIMEOUT_MS);
      this.idleListeners.add(resolve);
      this.flush();
    });
    clearTimeout(timer);
  }

  /** A new restaurant can be named by several entries, and corrected in any of them. */
  private async shareRestaurantDetails(payload: QueuedPayload): Promise<void> {
    const restaurant = getNewRestaurant(payload);
    if (restaurant) {
      await this.account?.store.update(entries =>
        entries.map(entry => applyRestaurantDetails(entry, restaurant)),
      );
      this.flush();
    }
  }

  private async sendAndWait(payload: QueuedPayload, createdAt?: string) {
    const { clientId } = await this.persist(payload, createdAt);
    const timer = setTimeout(
      () => this.resolveAsWaiting(clientId),
      SUBMIT_TIMEOUT_MS,
    );
    const outcome = await new Promise<SubmitOutcome>(resolve => {
      this.waiters.set(clientId, resolve);
      this.flush();
    });
    clearTimeout(timer);
    if (outcome.status === 'rejected') {
      await this.discard(clientId);
    } else {
      await this.shareRestaurantDetails(payload);
    }
    return outcome;
  }

  private async persist(payload: QueuedPayload, createdAt?: string) {
    const store = this.getStore();
    const entry = createEntry(
      this.dependencies.random.createUuid(),
      await this.copyPhoto(payload),
      createdAt,
    );
    await store.update(entries => appendEntry(entries, entry));
    return entry;
  }

  /** If the copy fails, the entry is still queued, and a missing file is reported when it is sent. */
  private async copyPhoto(payload: QueuedPayload): Promise<QueuedPayload> {
    if (!('photo' in payload) || !payload.photo) {
      return payload;
    }
    const { photo: temporaryPhoto } = payload;
    const photo = await this.dependencies.fileStore
      .persistPhoto(temporaryPhoto)
      .catch(() => temporaryPhoto);
    return { ...payload, photo };
  }

  private handleStepSent(
    { clientId, payload }: QueuedMutation,
    { result, nextPayload, changes }: StepResult,
  ) {
    if (result || !nextPayload) {
      this.resolveWaiter(clientId, {
        status: 'sent',
        clientId,
        result: result ?? {},
      });
    }
    void invalidateDependentQueries(
      this.dependencies.queryClient,
      ...(changes ?? getHandler(payload).changes),
    );
  }

  private handleRejected(entry: QueuedMutation, error: unknown): void {
    if (this.waiters.has(entry.clientId)) {
      this.resolveWaiter(entry.clientId, convertToRejection(error));
    } else {
      this.dependencies.onBackgroundRejection(entry, error);
    }
  }

  private handleIdle(): void {
    [...this.waiters.keys()].forEach(id => this.resolveAsWaiting(id));
    this.idleListeners.forEach(listener => listener());
    this.idleListeners.clear();
  }

  private resolveAsWaiting(clientId: string): void {
    this.resolveWaiter(clientId, { status: 'waiting', clientId });
  }

  private resolveWaiter(clientId: string, outcome: SubmitOutcome): void {
    this.waiters.get(clientId)?.(outcome);
    this.waiters.delete(clientId);
  }

  private notify(): void {
    this.listeners.forEach(listener => listener());
  }
}
