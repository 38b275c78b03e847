import type { TFunction } from 'i18next';

import type { Message, Quote } from '../../api/messages';
import type { Draft } from '../../stores/draftStore';
import type { QueuedMessage } from '../../stores/sendQueueStore';
import { isVideo } from '../localMedia';

const MAX_EXCERPT_LENGTH = 160;
const MARKDOWN_LINK_PATTERN = /!?\[([^\]]*)\]\([^)]*\)/g;
const MARKDOWN_MARKER_PATTERN = /\*\*|~~|`+|^\s*(#{1,6}|>|[-*])\s+/gm;

type QuotableMessage = Pick<
  Message,
  'id' | 'senderType' | 'senderName' | 'body' | 'cardTitle' | 'attachments' | 'alarmId'
>;

type PreviewContent = Pick<Quote, 'senderType' | 'excerpt'> & { attachment?: { mime: string } | null };

function truncateText(text: string): string {
  const codePoints = [...text];
  return codePoints.length > MAX_EXCERPT_LENGTH
    ? `${codePoints.slice(0, MAX_EXCERPT_LENGTH).join('')}…`
    : text;
}

export function createQuote(message: QuotableMessage): Quote {
  return {
    messageId: message.id,
    senderType: message.senderType,
    senderName: message.senderName,
    excerpt: truncateText(message.body || (message.cardTitle ?? '')),
    attachment: message.attachments[0] ?? null,
    isAlarm: message.alarmId !== null,
  };
}

export function getQuotePreview(
  { senderType, excerpt, attachment }: PreviewContent,
  t: TFunction<'chat'>,
): string {
  const text =
    senderType === 'bot'
      ? excerpt.replace(MARKDOWN_LINK_PATTERN, '$1').replace(MARKDOWN_MARKER_PATTERN, '')
      : excerpt;
  if (text !== '') return text.replace(/\s+/g, ' ');
  if (attachment) return t(isVideo(attachment) ? 'media.video' : 'media.photo');
  return t('message.alarm');
}

/** A message as one line of plain text, for a list. */
export function getMessagePreview(message: QuotableMessage, t: TFunction<'chat'>): string {
  return getQuotePreview(createQuote(message), t);
}

export function getQueuedPreview({ body, attachments }: QueuedMessage, t: TFunction<'chat'>): string {
  return getQuotePreview(
    { senderType: 'user', excerpt: truncateText(body), attachment: attachments[0]?.local },
    t,
  );
}

/** Returns null for a draft without text and attachments. */
export function getDraftPreview(
  { text, attachments: [attachment] }: Draft,
  t: TFunction<'chat'>,
): string | null {
  const excerpt = truncateText(text.trim());
  return excerpt !== '' || attachment
    ? getQuotePreview({ senderType: 'user', excerpt, attachment }, t)
    : null;
}
