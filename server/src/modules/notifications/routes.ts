import { IANAZone } from 'luxon';
import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { User } from '../../models/user.js';
import { deliverNotifications } from './delivery.js';

const timeOfDaySchema = z.iso.time({
  precision: z.TimePrecision.Minute,
  error: 'must be a time from 00:00 to 23:59',
});

const settingsSchema = z
  .object({
    notifyListChanges: z.boolean(),
    notifyUpvotes: z.boolean(),
    quietStart: timeOfDaySchema,
    quietEnd: timeOfDaySchema.meta({
      description: 'Equal to quietStart for no quiet hours.',
    }),
    timeZone: z
      .string()
      .max(64, { abort: true })
      .refine(
        timeZone => IANAZone.isValidZone(timeZone),
        'must be an IANA time zone',
      ),
  })
  .meta({ id: 'NotificationSettings' });

async function getSettings(
  userId: string,
): Promise<z.output<typeof settingsSchema>> {
  const { notifyListChanges, notifyUpvotes, quietStart, quietEnd, timeZone } =
    await User.findByPk(userId, {
      rejectOnEmpty: true,
    });
  return { notifyListChanges, notifyUpvotes, quietStart, quietEnd, timeZone };
}

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/notification-settings',
    operationId: 'getNotificationSettings',
    summary: 'Get the notification toggles and quiet hours.',
    access: 'user',
    response: settingsSchema,
    handle: ({ viewer }) => getSettings(viewer.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-settings',
    operationId: 'updateNotificationSettings',
    summary:
      'Change the given notification settings. They also apply to queued notifications.',
    access: 'user',
    body: settingsSchema.partial(),
    response: settingsSchema,
    async handle({ viewer, body }) {
      await User.update(body, { where: { id: viewer.id } });
      await deliverNotifications(viewer.id);
      return getSettings(viewer.id);
    },
  }),
];
