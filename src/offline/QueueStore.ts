import type { FileStore, LocalPhoto } from '../services';
import type { EntryEvent } from './entryState';
import type { StepResult } from './mutations/types';
import { applyEvent, getPhoto } from './queueEntries';
import { updateStoredQueue, type QueueUpdate } from './queueStorage';
import type { QueuedMutation, QueuedPayload, SendResult } from './queueTypes';

interface Upload {
  clientId: string;
  /** From 0 to 1. */
  fraction: number;
}

/** One account's queue. A change is persisted before subscribers see it. */
export class QueueStore {
  entries: QueuedMutation[] = [];
  /** What the server returned for the entries sent since launch, by client id. */
  readonly results = new Map<string, SendResult>();
  /** The mutations that revert the entries sent since launch, by client id, last step first. */
  readonly undoPayloads = new Map<string, QueuedPayload[]>();
  /** The upload in flight. */
  upload: Upload | null = null;
  private readonly retainedPhotos = new Set<LocalPhoto>();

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
    this.deleteUnusedPhotos(
      previousEntries.flatMap(entry => getPhoto(entry.payload) ?? []),
    );
  }

  /** Keeps `photo`'s file, even after its entry has left the queue, until the returned function is called. */
  retainPhoto(photo: LocalPhoto): () => void {
    this.retainedPhotos.add(photo);
    return () => {
      this.retainedPhotos.delete(photo);
      this.deleteUnusedPhotos([photo]);
    };
  }

  setUpload(upload: Upload | null): void {
    this.upload = upload;
    this.onChange();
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

  private deleteUnusedPhotos(photos: LocalPhoto[]): void {
    const usedUris = [
      ...this.entries.map(entry => getPhoto(entry.payload)),
      ...this.retainedPhotos,
    ].map(photo => photo?.uri);
    for (const photo of photos.filter(({ uri }) => !usedUris.includes(uri))) {
      // A file that cannot be deleted only wastes storage.
      this.fileStore.deletePhoto(photo).catch(() => {});
    }
  }
}
