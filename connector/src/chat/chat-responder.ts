import type { Tag } from '../config/tag-schema.js';
import type { TagValue } from '../sources/source.js';
import { describeLimit, describeRange, describeValue, escapeMarkdown } from './describe-tag.js';
import { createTagMatcher } from './tag-matcher.js';
import { type Language, TEXTS } from './texts.js';
import type { TrendHistory } from './trend-history.js';

/** Keeps a reply below the server's limit of 4,000 characters. */
const MAX_DESCRIBED_TAG_COUNT = 10;
/** People write "@Press-07 status?" as readily as "/status". */
const COMMAND_WORD_PATTERN = /\b(status|trend|help)\b/i;

export interface ChatAnswer {
  body: string;
  showsCard: boolean;
}

interface ResponderOptions {
  tags: Tag[];
  language: Language;
  history: TrendHistory;
  getValue: (tagKey: string) => TagValue | null;
}

export function listCommands(language: Language) {
  const { commands } = TEXTS[language];
  return [
    { name: 'status', description: commands.status },
    { name: 'trend', description: commands.trend, usage: commands.trendUsage },
    { name: 'help', description: commands.help },
  ];
}

/** Answers chat text. It has no access to the source, so no text can write to a machine. */
export function createChatResponder({ tags, language, history, getValue }: ResponderOptions) {
  const texts = TEXTS[language];
  const matchTag = createTagMatcher(tags, texts.stopWords);
  const formatList = (lines: string[]) => lines.map((line) => `- ${line}`).join('\n');
  const tagList = formatList(tags.map((tag) => escapeMarkdown(tag.label)));
  const unsureAnswer = { body: `${texts.unsure}\n\n${tagList}`, showsCard: false };

  function describeTag(tag: Tag, { includesRange = false } = {}): string {
    const value = getValue(tag.key);
    const trend = typeof value === 'number' ? history.getTrend(tag.key, value) : null;
    const sentence = describeValue(tag, value, trend, language);
    return includesRange && trend ? `${sentence} ${describeRange(tag, trend, language)}` : sentence;
  }

  function answerStatus(): ChatAnswer {
    if (tags.every((tag) => getValue(tag.key) === null))
      return { body: texts.machineSilent, showsCard: true };
    const sentences = tags
      .filter((tag) => getValue(tag.key) === null || describeLimit(tag, getValue(tag.key), language))
      .slice(0, MAX_DESCRIBED_TAG_COUNT)
      .map((tag) => describeTag(tag));
    return { body: sentences.join(' ') || texts.allReadingsLive, showsCard: true };
  }

  function answerTrend(tagName: string): ChatAnswer {
    if (tagName !== '') {
      const tag = matchTag(tagName);
      return tag ? { body: describeTag(tag, { includesRange: true }), showsCard: true } : unsureAnswer;
    }
    const lines = tags
      .filter((tag) => typeof getValue(tag.key) === 'number')
      .slice(0, MAX_DESCRIBED_TAG_COUNT)
      .map((tag) => describeTag(tag, { includesRange: true }));
    return lines.length > 0 ? { body: formatList(lines), showsCard: true } : answerStatus();
  }

  function answerHelp(): ChatAnswer {
    const commandLines = listCommands(language).map(
      ({ name, description }) => `**/${name}** – ${description}`,
    );
    return { body: `${formatList(commandLines)}\n\n${texts.help}\n\n${tagList}`, showsCard: false };
  }

  function answerCommand(name: string, argument: string): ChatAnswer {
    if (name === 'status') return answerStatus();
    if (name === 'trend') return answerTrend(argument);
    if (name === 'help') return answerHelp();
    return { body: texts.unknownCommand, showsCard: false };
  }

  function answerQuestion(question: string): ChatAnswer {
    const tag = matchTag(question);
    const commandName = COMMAND_WORD_PATTERN.exec(question)?.[1]?.toLowerCase();
    if (tag) return { body: describeTag(tag, { includesRange: commandName === 'trend' }), showsCard: true };
    return commandName ? answerCommand(commandName, '') : unsureAnswer;
  }

  return { answerCommand, answerQuestion };
}
