import { defineRateLimit } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema, idSchema } from '../../http/validation.js';
import { convertClientTime } from '../client-mutations/client-time.js';
import { runOnce } from '../client-mutations/run-once.js';
import { voteBodySchema, voteResultSchema } from './schemas.js';
import { castListVote } from './votes.js';

export const voteRoutes = [
  defineRoute({
    method: 'put',
    path: '/foodlists/{id}/items/{restaurantId}/vote',
    operationId: 'castVote',
    summary:
      'Set, replace or withdraw a vote. A repeated clientId returns the first result.',
    access: 'user',
    rateLimit: defineRateLimit({
      name: 'votes',
      points: 600,
      durationSeconds: 600,
    }),
    params: idParamsSchema.extend({ restaurantId: idSchema }),
    body: voteBodySchema,
    response: voteResultSchema,
    handle({ viewer, params, body: { clientId, value, votedAt, sentAt } }) {
      const vote = {
        userId: viewer.id,
        listId: params.id,
        restaurantId: params.restaurantId,
        value,
        votedAt: convertClientTime(votedAt, sentAt, viewer),
      };
      return runOnce(
        { userId: viewer.id, operation: 'vote', clientId },
        transaction => castListVote(vote, transaction),
      );
    },
  }),
];
