import { defineRoute } from '../../http/route.js';
import {
  getSettings,
  settingsChangesSchema,
  settingsSchema,
  updateSettings,
} from './settings.js';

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
    body: settingsChangesSchema,
    response: settingsSchema,
    async handle({ viewer, body }) {
      await updateSettings(viewer.id, body);
      return getSettings(viewer.id);
    },
  }),
];
