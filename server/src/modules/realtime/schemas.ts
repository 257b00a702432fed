import { z } from 'zod';

const notificationSchema = z
  .discriminatedUnion('type', [
    z.object({
      id: z.string(),
      type: z.literal('list_changed'),
      listId: z.string(),
      listTitle: z.string(),
    }),
    z.object({
      id: z.string(),
      type: z.literal('upvote'),
      restaurantId: z.string(),
      restaurantName: z.string(),
    }),
  ])
  .meta({ id: 'Notification' });

export const serverMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('heartbeat') }),
    z.object({
      type: z.literal('notification'),
      notification: notificationSchema,
    }),
    z.object({
      type: z.literal('list_changed'),
      listId: z.string(),
      cityId: z.string(),
    }),
    z.object({
      type: z.literal('upvote'),
      listId: z.string().nullable(),
      restaurantId: z.string(),
    }),
    z.object({ type: z.literal('resync') }),
  ])
  .meta({
    id: 'ServerSocketMessage',
    description:
      'Sent by the server on /realtime. list_changed, upvote and resync invalidate cached data.',
  });

export const clientMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('authenticate'), token: z.string() }),
    z.object({ type: z.literal('acknowledge'), notificationId: z.string() }),
  ])
  .meta({
    id: 'ClientSocketMessage',
    description:
      'Sent by the app on /realtime. The first message must be authenticate.',
  });

export type NotificationContent = z.output<typeof notificationSchema>;
export type ServerMessage = z.output<typeof serverMessageSchema>;
/** The messages that any process can publish. Each socket sends `ready` and `heartbeat` itself. */
export type RealtimeEvent = Exclude<
  ServerMessage,
  { type: 'ready' | 'heartbeat' }
>;

/** Selects the sockets of one user or one session. With neither field, it selects all sockets. */
export interface SocketFilter {
  userId?: string;
  sessionId?: string;
}

export type RealtimeCommand =
  | { action: 'send'; filter: SocketFilter; event: RealtimeEvent }
  | { action: 'close'; filter: SocketFilter };
