import type { AccessRule } from '../../http/access.js';
import { createNotFoundError } from '../../http/errors.js';
import { requireUser } from '../accounts/authentication.js';
import { getPathId, type MemberCaller } from '../ecosystems/access.js';
import { type CardReader, findCardReader } from './access-queries.js';

export type CardCaller = MemberCaller & CardReader;

/** Admits whoever can read a message or an alarm that links the card that the path's `:id` names. */
export const requireCardReader: AccessRule<CardCaller> = {
  name: 'operator',
  async resolveCaller(context, request) {
    const user = await requireUser.resolveCaller(context, request);
    const cardId = getPathId(request);
    const reader = await findCardReader(context.database, cardId, user.userId);
    if (!reader) throw createNotFoundError('Card', cardId);
    return { ...user, ...reader };
  },
};
