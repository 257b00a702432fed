import type {
  PushEvent,
  PushListener,
  PushService,
} from '../src/services/push';

/**
 * Logs every event and replays the log on request. Events come from
 * `emitEvent`, and from `source` when one is given.
 */
export class FakePushService implements PushService {
  private readonly events: PushEvent[] = [];
  private readonly listeners = new Set<PushListener>();

  constructor(private readonly source?: PushService) {
    source?.onReceive(event => this.emitEvent(event));
  }

  register(sessionToken: string): () => void {
    return this.source?.register(sessionToken) ?? (() => {});
  }

  onReceive(listener: PushListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitEvent(event: PushEvent): void {
    console.info('[push]', JSON.stringify(event));
    this.events.push(event);
    this.notifyListeners(event);
  }

  replayEvents(): void {
    this.events.forEach(event => this.notifyListeners(event));
  }

  private notifyListeners(event: PushEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
