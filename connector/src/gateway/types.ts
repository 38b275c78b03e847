import type { paths } from '../generated/schema.js';

type JsonBody<Operation extends { requestBody?: { content: { 'application/json': unknown } } }> = NonNullable<
  Operation['requestBody']
>['content']['application/json'];

export type CommandDeclaration = JsonBody<paths['/bot/commands']['put']>['commands'][number];
export type MessageInput = JsonBody<paths['/bot/messages']['post']>;
export type CardInput = JsonBody<paths['/bot/cards']['post']>;
export type ReadingInput = JsonBody<paths['/bot/readings']['post']>['readings'][number];
export type AlarmInput = JsonBody<paths['/bot/alarms']['post']>;
export type CommandReply = JsonBody<paths['/bot/commands/{id}/reply']['post']>;

export type PolledCommand =
  paths['/bot/commands/poll']['post']['responses'][200]['content']['application/json']['items'][number];
