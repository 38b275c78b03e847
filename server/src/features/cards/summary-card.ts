import type { Transaction } from '../../database/transaction.js';
import { getCard } from './queries.js';
import type { Card, FieldStatus, FieldValue } from './schemas.js';
import { insertSummaryCard } from './write-queries.js';

export interface SummaryCardInput {
  ecosystemId: string;
  runId: string;
  title: string;
  asset: string | null;
  fields: { key?: string; label: string; value: FieldValue; unit?: string | null; status?: FieldStatus }[];
}

/** Stores the card of a completed workflow run. It has no bot and never changes. */
export async function createSummaryCard(transaction: Transaction, input: SummaryCardInput): Promise<Card> {
  const reportedAt = Date.now();
  const fields = input.fields.map((field, index) => ({ ...field, key: field.key ?? String(index) }));
  const { id } = await insertSummaryCard(transaction, {
    ...input,
    fields: fields.map(({ key, label, unit = null }) => ({
      key,
      label,
      unit,
      displayType: 'value',
      min: null,
      max: null,
      decimalPlaces: null,
      alarmRules: [],
    })),
    fieldStates: fields.map(({ key, value, status = 'ok' }) => ({
      key,
      value,
      reportedStatus: status,
      reportedAt,
      measuredAt: null,
      ruleStates: [],
    })),
  });
  return getCard(transaction, id);
}
