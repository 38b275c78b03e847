import type { CardFieldDefinition } from '../../api/cards';
import { getSampleValue } from './samples';

/** `encodeURIComponent` leaves "!", which a shell expands inside double quotes. */
function encodeFormText(text: string): string {
  return encodeURIComponent(text).replaceAll('!', '%21');
}

/** The shell command that sends one value per field. */
export function buildReadingsRequest(url: string, cardKey: string, fields: CardFieldDefinition[]): string {
  const parameters = [
    `cardKey=${encodeFormText(cardKey)}`,
    ...fields.map((field) => `${encodeFormText(field.key)}=${encodeFormText(String(getSampleValue(field)))}`),
  ];
  return [
    `curl "${url}"`,
    '-H "Authorization: Bearer $SHIFTWIRE_BOT_SECRET"',
    ...parameters.map((parameter) => `-d "${parameter}"`),
  ].join(' \\\n  ');
}
