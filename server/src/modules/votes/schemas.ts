import { z } from 'zod';
import { clientIdSchema } from '../client-mutations/run-once.js';

export const voteValueSchema = z
  .union([z.literal(1), z.literal(-1), z.literal(0)], 'must be 1, -1 or 0')
  .meta({ id: 'VoteValue', description: '0 is no vote.' });

export const voteBodySchema = z.object({
  clientId: clientIdSchema,
  value: voteValueSchema,
  votedAt: z.iso
    .datetime({ offset: true })
    .optional()
    .meta({ description: 'When the member tapped. The latest tap wins.' }),
});

export const voteResultSchema = z
  .object({
    listId: z.string(),
    restaurantId: z.string(),
    netVotes: z.int(),
    myVote: voteValueSchema,
    isRemoved: z.boolean().meta({
      description: 'Whether this vote removed the restaurant from the list.',
    }),
  })
  .meta({ id: 'VoteResult' });

export type VoteResult = z.output<typeof voteResultSchema>;
