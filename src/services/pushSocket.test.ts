import { AppState } from 'react-native';
import { createSocketPushService } from './pushSocket';

class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  receiveMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

const sockets = FakeWebSocket.instances;
const notification = {
  id: 'n1',
  type: 'list_changed',
  listId: 'l1',
  listTitle: 'Tacos',
};

function registerService() {
  const service = createSocketPushService('https://api.example.test');
  const listener = jest.fn();
  service.onReceive(listener);
  const unregister = service.register('secret-token');
  const changeAppState = jest.mocked(AppState.addEventListener).mock
    .lastCall![1];
  return { listener, unregister, changeAppState };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  sockets.length = 0;
});

afterEach(() => {
  jest.clearAllTimers();
  jest.mocked(Math.random).mockRestore();
});

it('sends the token in the first message and not in the URL', () => {
  registerService();
  sockets[0]!.onopen!();

  expect(sockets[0]!.url).toBe('wss://api.example.test/realtime');
  expect(sockets[0]!.send).toHaveBeenCalledWith(
    '{"type":"authenticate","token":"secret-token"}',
  );
});

it('emits and acknowledges a notification', () => {
  const { listener } = registerService();
  sockets[0]!.receiveMessage({ type: 'notification', notification });

  expect(listener).toHaveBeenCalledWith({ type: 'notification', notification });
  expect(sockets[0]!.send).toHaveBeenCalledWith(
    '{"type":"acknowledge","notificationId":"n1"}',
  );
});

it('doubles the reconnect delay up to 30 seconds', () => {
  registerService();

  for (const delay of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const socketCount = sockets.length;
    sockets.at(-1)!.onclose!({ code: 1006 });
    jest.advanceTimersByTime(delay - 1);
    expect(sockets).toHaveLength(socketCount);
    jest.advanceTimersByTime(1);
    expect(sockets).toHaveLength(socketCount + 1);
  }
});

it('emits resync after reconnecting', () => {
  const { listener } = registerService();
  sockets[0]!.onclose!({ code: 1006 });
  jest.advanceTimersByTime(1000);
  sockets[1]!.receiveMessage({ type: 'ready' });

  expect(listener.mock.calls).toEqual([[{ type: 'resync' }]]);
});

it('replaces a connection only after its heartbeats stop', () => {
  registerService();
  jest.advanceTimersByTime(50_000);
  sockets[0]!.receiveMessage({ type: 'heartbeat' });
  jest.advanceTimersByTime(59_000);
  expect(sockets).toHaveLength(1);

  jest.advanceTimersByTime(2000);
  expect(sockets).toHaveLength(2);
});

it('does not reconnect after the server rejects the session', () => {
  registerService();
  sockets[0]!.onclose!({ code: 4401 });
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});

it('disconnects in the background and reconnects in the foreground', () => {
  const { changeAppState } = registerService();
  changeAppState('background');
  jest.advanceTimersByTime(120_000);
  expect(sockets[0]!.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);

  changeAppState('active');
  expect(sockets).toHaveLength(2);
});

it('cancels a scheduled reconnect when unregistered', () => {
  const { unregister } = registerService();
  sockets[0]!.onclose!({ code: 1006 });
  unregister();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
