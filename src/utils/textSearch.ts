export interface TextRange {
  start: number;
  end: number;
}

const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Removes case and accents, as the server's `fold_search_text` does. */
export function foldText(text: string): string {
  const lowercaseText = text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
  return lowercaseText.replace(/[ßøłđı]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

export function splitSearchWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

export function matchesPrefixes(words: readonly string[], prefixes: readonly string[]): boolean {
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** True if each word of `searchText` starts a word of `text`. */
export function matchesSearch(text: string, searchText: string): boolean {
  return matchesPrefixes(splitSearchWords(text), splitSearchWords(searchText));
}

/** Returns the ranges of the words of `text` that a word of `searchText` starts. */
export function findMatchRanges(text: string, searchText: string): TextRange[] {
  const prefixes = splitSearchWords(searchText);
  return [...text.matchAll(WORD_PATTERN)]
    .filter(([word]) => prefixes.some((prefix) => foldText(word).startsWith(prefix)))
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

const EXCERPT_LEAD_LENGTH = 30;

/** Returns `text` on one line, cut at a word shortly before its first match so that the match is visible. */
export function createExcerpt(text: string, searchText: string): string {
  const line = text.replace(/\s+/g, ' ');
  const matchStart = findMatchRanges(line, searchText)[0]?.start ?? 0;
  if (matchStart <= EXCERPT_LEAD_LENGTH) return line;
  const wordStart = line.indexOf(' ', matchStart - EXCERPT_LEAD_LENGTH) + 1;
  return `…${line.slice(wordStart > 0 && wordStart <= matchStart ? wordStart : matchStart)}`;
}
