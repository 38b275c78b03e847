import type { Queryable } from '../../database/database.js';
import { listMentionCandidates } from './queries.js';
import type { Mention } from './schemas.js';

/** An "@" that follows no letter or digit, which leaves out e-mail addresses. */
const MENTION_START_PATTERN = /(?<![\p{L}\p{N}])@/gu;
/** "@Press" is not a whole name in "@Press-07" or "@Press2", but is in "@Press, hello". */
const NAME_CONTINUATION_PATTERN = /^[-_.]?[\p{L}\p{N}]/u;

function normalizeName(text: string): string {
  return text.normalize('NFC').toLowerCase();
}

/** Returns a function that finds the candidates with the longest whole name that a normalized text starts with. */
function createNameMatcher<Candidate extends { name: string }>(candidates: Candidate[]) {
  const entries = candidates.map((candidate) => ({ candidate, name: normalizeName(candidate.name) }));
  return (text: string): Candidate[] => {
    const matches = entries.filter(
      ({ name }) => text.startsWith(name) && !NAME_CONTINUATION_PATTERN.test(text.slice(name.length)),
    );
    const maxLength = Math.max(...matches.map(({ name }) => name.length));
    return matches.filter(({ name }) => name.length === maxLength).map(({ candidate }) => candidate);
  };
}

/** Returns the candidate with the longest whole name that `text` starts with, ignoring case. */
export function findNameAtStart<Candidate extends { name: string }>(text: string, candidates: Candidate[]) {
  return createNameMatcher(candidates)(normalizeName(text))[0];
}

/** Returns the candidates whose whole name follows an "@", ignoring case. The longest name at each "@" wins. */
export function matchMentions<Candidate extends { name: string }>(body: string, candidates: Candidate[]) {
  const text = normalizeName(body);
  const matchNames = createNameMatcher(candidates);
  const mentionStarts = [...text.matchAll(MENTION_START_PATTERN)];
  return [...new Set(mentionStarts.flatMap(({ index }) => matchNames(text.slice(index + 1))))];
}

/** Finds the conversation's people and active bots that `body` mentions. */
export async function resolveMentions(
  database: Queryable,
  conversationId: string,
  body: string,
): Promise<Mention[]> {
  if (!body.includes('@')) return [];
  return matchMentions(body, await listMentionCandidates(database, conversationId));
}
