import type { Transaction } from '../../database/transaction.js';
import { createSummaryCard, type SummaryCardInput } from '../cards/summary-card.js';
import { getConversationHeader } from '../conversations/access-queries.js';
import { appendMessage } from '../messages/append.js';
import { findMessage, type MessageSender } from '../messages/queries.js';
import { resolveReply } from '../messages/replies.js';
import type { Run } from './run-schemas.js';
import { isOutOfRange } from './step-rules.js';

const MAX_TITLE_LENGTH = 80;
const MAX_FINDINGS_LENGTH = 1000;

function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

/** A quick task is named by what it asks for. */
export function getRunTitle({ isQuickTask, note, sourceMessage, name }: Run): string {
  const request = isQuickTask ? (note ?? sourceMessage?.body) : null;
  return request ? truncateText(request, MAX_TITLE_LENGTH) : name;
}

/** The chosen options and the comments, for the alarm's timeline and its next "Last time". */
export function describeFindings({ steps, answers }: Run): string | null {
  const findings = steps
    .flatMap(({ id, type }) => [type === 'choice' ? answers[id]?.value : null, answers[id]?.comment])
    .filter((finding) => typeof finding === 'string');
  return truncateText(findings.join(' · '), MAX_FINDINGS_LENGTH) || null;
}

/** A checklist's value is its item count, and a photo step's its photo count. */
function listSummaryFields({ steps, answers }: Run): SummaryCardInput['fields'] {
  return steps.map((step) => {
    const value = answers[step.id]?.value ?? null;
    return {
      key: step.id,
      label: step.label,
      value: Array.isArray(value) ? value.length : value,
      unit: step.unit,
      status: isOutOfRange(step, value) ? 'critical' : 'ok',
    };
  });
}

/** Posts the summary card in the run's conversation, as a reply if the source message is there. */
export async function postSummary(transaction: Transaction, run: Run, sender: MessageSender): Promise<void> {
  const conversation = run.conversationId && (await getConversationHeader(transaction, run.conversationId));
  if (!conversation || conversation.archived) return;

  const card = await createSummaryCard(transaction, {
    ecosystemId: run.ecosystemId,
    runId: run.id,
    title: getRunTitle(run),
    asset: run.asset,
    fields: listSummaryFields(run),
  });
  const source = run.sourceMessage && (await findMessage(transaction, run.sourceMessage.id));
  const reply =
    source?.conversationId === conversation.id
      ? await resolveReply(transaction, conversation, source.id)
      : {};
  await appendMessage(transaction, conversation, { sender, body: '', card, ...reply });
}
