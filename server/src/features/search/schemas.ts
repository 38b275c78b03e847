import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { conversationSchema } from '../conversations/schemas.js';
import { messageSchema } from '../messages/schemas.js';

const MAX_QUERY_LENGTH = 100;

export const searchQuerySchema = z.object({
  q: createTextSchema(0, MAX_QUERY_LENGTH),
  before: idSchema.optional().describe('The nextCursor of the previous page'),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const searchResultsSchema = z
  .object({
    conversations: z.array(conversationSchema).describe('Only on the first page'),
    messages: z.array(messageSchema).describe('Newest first'),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'SearchResults' });
export type SearchResults = z.output<typeof searchResultsSchema>;
