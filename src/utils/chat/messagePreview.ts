import type { TFunction } from 'i18next';

import type { Message, Quote } from '../../api/messages';
import { isVideo } from '../localMedia';

const MAX_EXCERPT_LENGTH = 160;
const MARKDOWN_LINK_PATTERN = /!?\[([^\]]*)\]\([^)]*\)/g;
const MARKDOWN_MARKER_PATTERN = /\*\*|~~|`+|^\s*(#{1,6}|>|[-*])\s+/gm;

type QuotableMessage = Pick<
  Message,
  'id' | 'senderType' | 'senderName' | 'body' | 'cardTitle' | 'attachments' | 'alarmId'
>;

export function createQuote(message: QuotableMessage): Quote {
  return {
    messageId: message.id,
    senderType: message.senderType,
    senderName: message.senderName,
    excerpt: [...(message.body || (message.cardTitle ?? ''))].slice(0, MAX_EXCERPT_LENGTH).join(''),
    attachment: message.attachments[0] ?? null,
    isAlarm: message.alarmId !== null,
  };
}

export function getQuotePreview({ senderType, excerpt, attachment }: Quote, t: TFunction<'chat'>): string {
  const text =
    senderType === 'bot'
      ? excerpt.replace(MARKDOWN_LINK_PATTERN, '$1').replace(MARKDOWN_MARKER_PATTERN, '')
      : excerpt;
  if (text !== '') return text.replace(/\s+/g, ' ');
  if (attachment) return t(isVideo(attachment) ? 'media.video' : 'media.photo');
  return t('message.alarm');
}

/** One line of plain text that stands for a message in a list. */
export function getMessagePreview(message: QuotableMessage, t: TFunction<'chat'>): string {
  return getQuotePreview(createQuote(message), t);
}
