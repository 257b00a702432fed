import type { FileStore } from '../services';
import type { EntryEvent } from './entryState';
import type { StepResult } from './mutations/types';
import { applyEvent, getPhoto } from './queueEntries';
import { updateStoredQueue, type QueueUpdate } from './queueStorage';
import type { QueuedMutation, QueuedPayload, SendResult } from './queueTypes';

/** One account's queue. A change is persisted before subscribers see it. */
export class QueueStore {
  entries: QueuedMutation[] = [];
  /** What the server returned for the entries sent since launch, by client id. */
  readonly results = new Map<string, SendResult>();
  /** The mutations that revert the entries sent since launch, by client id, last step first. */
  readonly undoPayloads = new Map<string, QueuedPayload[]>();

  constructor(
    readonly accountId: string,
    private readonly fileStore: FileStore,
    private readonly onChange: () => void,
  ) {}

  findEntry(clientId: string): QueuedMutation | undefined {
    return this.entries.find(entry => entry.clientId === clientId);
  }

  /** Also deletes the photo files that no entry refers to any more. */
  async update(update: QueueUpdate): Promise<void> {
    let previousEntries: QueuedMutation[] = [];
    this.entries = await updateStoredQueue(this.accountId, entries => {
      previousEntries = entries;
      return update(entries);
    });
    this.onChange();

    const usedUris = this.entries.map(entry => getPhoto(entry.payload)?.uri);
    for (const { payload } of previousEntries) {
      const photo = getPhoto(payload);
      if (photo && !usedUris.includes(photo.uri)) {
        // A file that cannot be deleted only wastes storage.
        this.fileStore.deletePhoto(photo).catch(() => {});
      }
    }
  }

  recordStep(clientId: string, { result, undoPayload }: StepResult): void {
    if (result) {
      this.results.set(clientId, result);
    }
    if (undoPayload) {
      this.undoPayloads.set(clientId, [
        undoPayload,
        ...(this.undoPayloads.get(clientId) ?? []),
      ]);
    }
  }

  dispatch(clientId: string, event: EntryEvent): Promise<void> {
    return this.updateEntry(clientId, entry => applyEvent(entry, event));
  }

  /** Returning null removes the entry. An entry that has left the queue is not updated. */
  updateEntry(
    clientId: string,
    update: (entry: QueuedMutation) => QueuedMutation | null,
  ): Promise<void> {
    return this.update(entries =>
      entries.flatMap(entry =>
        entry.clientId === clientId ? (update(entry) ?? []) : entry,
      ),
    );
  }
}
