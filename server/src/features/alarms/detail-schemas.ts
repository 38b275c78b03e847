import { z } from 'zod';
import { cardSchema } from '../cards/schemas.js';
import { alarmSchema, previousOccurrenceSchema, timelineEntrySchema } from './schemas.js';

export const cardSnapshotSchema = z
  .object({ title: cardSchema.shape.title, fields: cardSchema.shape.fields })
  .meta({ id: 'CardSnapshot' });
export type CardSnapshot = z.output<typeof cardSnapshotSchema>;

export const alarmDetailSchema = alarmSchema
  .extend({
    cardSnapshot: cardSnapshotSchema.nullable().describe('The linked card when the alarm was raised'),
    previousOccurrence: previousOccurrenceSchema.nullable(),
    timeline: z.array(timelineEntrySchema).describe('Oldest first'),
  })
  .meta({ id: 'AlarmDetail' });
export type AlarmDetail = z.output<typeof alarmDetailSchema>;
