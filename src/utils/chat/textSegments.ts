import { find as findLinks } from 'linkifyjs';

import type { Mention } from '../../api/messages';

export type TextSegment =
  | { kind: 'text'; text: string }
  | { kind: 'link'; text: string; url: string }
  | { kind: 'mention'; text: string; mention: Mention };

/** An "@" that follows no letter or digit, which leaves out e-mail addresses. */
const MENTION_START_PATTERN = /(?<![\p{L}\p{N}])@/gu;
/** "@Press" is not a whole name in "@Press-07". */
const NAME_CONTINUATION_PATTERN = /^[-_.]?[\p{L}\p{N}]/u;
const OPENABLE_URL_PATTERN = /^(https?|mailto|tel):/i;

export function isOpenableUrl(url: string): boolean {
  return OPENABLE_URL_PATTERN.test(url);
}

function startsWithName(text: string, name: string): boolean {
  return (
    text.slice(0, name.length).toLowerCase() === name.toLowerCase() &&
    !NAME_CONTINUATION_PATTERN.test(text.slice(name.length))
  );
}

/** Locates whole names after an "@", ignoring case, as the server does. The longest name wins. */
export function findMentions<Named extends { name: string }>(text: string, candidates: readonly Named[]) {
  const longestFirst = [...candidates].sort((first, second) => second.name.length - first.name.length);
  return [...text.matchAll(MENTION_START_PATTERN)].flatMap(({ index: start }) => {
    const candidate = longestFirst.find(({ name }) => startsWithName(text.slice(start + 1), name));
    return candidate ? [{ start, end: start + 1 + candidate.name.length, candidate }] : [];
  });
}

/** Splits `text` at its links and mentions. Joined, the segments give `text` unchanged. */
export function splitText(text: string, mentions: readonly Mention[]): TextSegment[] {
  const ranges = [
    ...findMentions(text, mentions).map(({ start, end, candidate }) => ({
      start,
      segment: { kind: 'mention', text: text.slice(start, end), mention: candidate } as const,
    })),
    ...findLinks(text, { defaultProtocol: 'https' })
      .filter(({ href }) => isOpenableUrl(href))
      .map(({ start, value, href }) => ({
        start,
        segment: { kind: 'link', text: value, url: href } as const,
      })),
  ].sort((first, second) => first.start - second.start);

  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, segment } of ranges) {
    if (start < index) continue;
    segments.push({ kind: 'text', text: text.slice(index, start) }, segment);
    index = start + segment.text.length;
  }
  segments.push({ kind: 'text', text: text.slice(index) });
  return segments.filter((segment) => segment.text !== '');
}
