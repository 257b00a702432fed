import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';

const MESSAGE_TIMEOUT_MS = 15_000;

interface Message {
  type: string;
  notification?: { id: string };
}

/** Connects to the realtime socket of the server at `serverUrl`, and disconnects when the test ends. */
export async function openSocket(serverUrl: string, options?: ClientOptions) {
  const socket = new WebSocket(
    `${serverUrl.replace('http', 'ws')}/realtime`,
    options,
  );
  const messages: Message[] = [];
  socket.on('message', (data: Buffer) =>
    messages.push(JSON.parse(data.toString()) as Message),
  );
  const closeCode = new Promise<number>(resolve => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  const getMessages = (type: string) =>
    messages.filter(message => message.type === type);
  return {
    socket,
    closeCode,
    getMessages,
    sendMessage: (message: object) => socket.send(JSON.stringify(message)),
    waitForMessage: (type: string) =>
      vi.waitFor(() => {
        expect(getMessages(type)).not.toEqual([]);
        return getMessages(type)[0]!;
      }, MESSAGE_TIMEOUT_MS),
  };
}

export async function openUserSocket(
  serverUrl: string,
  { token }: { token: string },
  options?: ClientOptions,
) {
  const client = await openSocket(serverUrl, options);
  client.sendMessage({ type: 'authenticate', token });
  await client.waitForMessage('ready');
  return client;
}
