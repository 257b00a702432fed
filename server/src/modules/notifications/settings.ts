import { IANAZone } from 'luxon';
import { z } from 'zod';
import { runInTransaction } from '../../database/connection.js';
import { User } from '../../models/user.js';
import { deliverNotifications } from './delivery.js';

const timeOfDaySchema = z.iso.time({
  precision: z.TimePrecision.Minute,
  error: 'must be a time from 00:00 to 23:59',
});

const editableFieldsSchema = z.object({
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
});

export const settingsChangesSchema = editableFieldsSchema.partial();

export const settingsSchema = editableFieldsSchema
  .extend({
    lastQuietHours: z
      .object({ quietStart: timeOfDaySchema, quietEnd: timeOfDaySchema })
      .meta({ description: 'The times that were last in force.' }),
  })
  .meta({ id: 'NotificationSettings' });

export async function getSettings(
  userId: string,
): Promise<z.output<typeof settingsSchema>> {
  const user = await User.findByPk(userId, { rejectOnEmpty: true });
  return {
    notifyListChanges: user.notifyListChanges,
    notifyUpvotes: user.notifyUpvotes,
    quietStart: user.quietStart,
    quietEnd: user.quietEnd,
    lastQuietHours: {
      quietStart: user.lastQuietStart,
      quietEnd: user.lastQuietEnd,
    },
    timeZone: user.timeZone,
  };
}

/** The changes also apply to the user's queued notifications. */
export function updateSettings(
  userId: string,
  changes: z.output<typeof settingsChangesSchema>,
): Promise<void> {
  return runInTransaction(async transaction => {
    const user = await User.findByPk(userId, {
      lock: transaction.LOCK.NO_KEY_UPDATE,
      rejectOnEmpty: true,
      transaction,
    });
    const { quietStart, quietEnd } = user.set(changes);
    if (quietStart !== quietEnd) {
      user.set({ lastQuietStart: quietStart, lastQuietEnd: quietEnd });
    }
    await user.save({ transaction });
    await deliverNotifications([userId], transaction);
  });
}
