import { z } from 'zod';
import { deleteAccount } from '../../commands/delete-account.js';
import { runInTransaction } from '../../database/connection.js';
import {
  cursorParameterSchema,
  definePageSchema,
} from '../../http/pagination.js';
import { defineRateLimit } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { assertProfileVisible } from '../visibility/queries.js';
import { updateProfile } from './accounts.js';
import { followUser, listFollowers, unfollowUser } from './follows.js';
import {
  getCurrentUser,
  getProfile,
  listRecommendedRestaurants,
} from './profiles.js';
import { buildFollowedUsersQuery } from './queries.js';
import {
  currentUserSchema,
  profileChangesSchema,
  profileSchema,
  recommendedRestaurantSchema,
} from './schemas.js';
import { selectUserPage } from './user-page.js';
import { userSummarySchema } from './user-summary.js';
import {
  getUsernameStatus,
  USERNAME_STATUSES,
  usernameSchema,
} from './usernames.js';

const profileRateLimit = defineRateLimit({
  name: 'profile-changes',
  points: 120,
  durationSeconds: 3600,
});
const followRateLimit = defineRateLimit({
  name: 'user-follows',
  points: 200,
  durationSeconds: 3600,
});

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: "The user's own profile and preferences",
    access: 'user',
    response: currentUserSchema,
    handle: ({ viewer }) => getCurrentUser(viewer),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateCurrentUser',
    summary: 'Changes the fields that are present',
    access: 'user',
    rateLimit: profileRateLimit,
    body: profileChangesSchema,
    response: currentUserSchema,
    async handle({ viewer, body }) {
      await updateProfile(viewer, body);
      return getCurrentUser(viewer);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary:
      'Deletes the account; its prices, restaurants and reports stay, anonymised',
    access: 'user',
    handle: ({ viewer, dependencies }) =>
      runInTransaction(transaction =>
        deleteAccount(viewer.id, dependencies.mediaStorage, transaction),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/username-status',
    operationId: 'getUsernameStatus',
    summary: 'Whether a username can be chosen',
    access: 'public',
    query: z.object({ username: usernameSchema }),
    response: z.object({ status: z.enum(USERNAME_STATUSES) }),
    handle: async ({ viewer, query }) => ({
      status: await getUsernameStatus(query.username, viewer?.id),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/users/{id}',
    operationId: 'getProfile',
    summary:
      "A user's profile; not found after a block by either side, a ban or deletion",
    access: 'public',
    params: idParamsSchema,
    response: profileSchema,
    handle: ({ viewer, params }) => getProfile(params.id, viewer),
  }),
  defineRoute({
    method: 'get',
    path: '/users/{id}/followers',
    operationId: 'listFollowers',
    summary: "A user's followers, newest first",
    access: 'public',
    params: idParamsSchema,
    query: z.object({ cursor: cursorParameterSchema }),
    response: definePageSchema(userSummarySchema),
    handle: ({ viewer, params, query }) =>
      listFollowers(params.id, viewer, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/users/{id}/recommendations',
    operationId: 'listRecommendedRestaurants',
    summary: 'The listed restaurants that a user recommends, by name',
    access: 'public',
    params: idParamsSchema,
    query: z.object({ cursor: cursorParameterSchema }),
    response: definePageSchema(recommendedRestaurantSchema),
    handle: ({ viewer, params, query }) =>
      listRecommendedRestaurants(params.id, viewer, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/users/{id}/following',
    operationId: 'listFollowedUsers',
    summary: 'The users whom a user follows, by username',
    access: 'public',
    params: idParamsSchema,
    query: z.object({ cursor: cursorParameterSchema }),
    response: definePageSchema(userSummarySchema),
    async handle({ viewer, params, query }) {
      await assertProfileVisible(params.id, viewer);
      return selectUserPage(
        buildFollowedUsersQuery(params.id, viewer),
        query.cursor,
      );
    },
  }),
  defineRoute({
    method: 'put',
    path: '/users/{id}/follow',
    operationId: 'followUser',
    summary: 'Follows a user',
    access: 'user',
    rateLimit: followRateLimit,
    params: idParamsSchema,
    handle: ({ viewer, params }) => followUser(viewer, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/users/{id}/follow',
    operationId: 'unfollowUser',
    summary: 'Stops following a user',
    access: 'user',
    params: idParamsSchema,
    handle: ({ viewer, params }) => unfollowUser(viewer, params.id),
  }),
];
