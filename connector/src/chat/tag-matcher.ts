import MiniSearch from 'minisearch';
import type { Tag } from '../config/tag-schema.js';

/** The best match counts only if it scores this many times as much as the second. */
const MIN_SCORE_RATIO = 1.5;
const MIN_PREFIX_LENGTH = 4;
const MIN_FUZZY_LENGTH = 5;

function normalizeTerm(term: string): string {
  return term.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns a function that finds the one tag that a question is about, or null if there is no clear one. */
export function createTagMatcher<TagType extends Tag>(tags: TagType[], stopWords: string) {
  const ignoredTerms = new Set(stopWords.split(' ').map(normalizeTerm));
  const index = new MiniSearch({
    fields: ['names'],
    processTerm: (term) => (ignoredTerms.has(normalizeTerm(term)) ? null : normalizeTerm(term)),
    searchOptions: {
      prefix: (term) => term.length >= MIN_PREFIX_LENGTH,
      fuzzy: (term) => (term.length >= MIN_FUZZY_LENGTH ? 0.2 : false),
      // A tag with many aliases is as good a match as one with none, and a repeated word counts once.
      bm25: { k: 0, b: 0, d: 0 },
    },
  });
  index.addAll(tags.map((tag, id) => ({ id, names: [tag.label, ...tag.aliases].join(' ') })));

  return function matchTag(question: string): TagType | null {
    const exactName = normalizeTerm(question.trim());
    const exactMatch = tags.find((tag) => [tag.key, tag.label].map(normalizeTerm).includes(exactName));
    if (exactMatch) return exactMatch;

    const [best, second] = index.search(question);
    if (!best || (second && best.score < second.score * MIN_SCORE_RATIO)) return null;
    return tags[Number(best.id)] ?? null;
  };
}
