import {
  runCommandLoop,
  type CardInput,
  type CommandDeclaration,
  type CommandReply,
  type GatewayClient,
  type PolledCommand,
} from '../../connector/src/gateway';
import { sleep } from '../../connector/src/utils/timing';
import { backfillHistory, createReadings, type FieldValues } from './history';

const READING_INTERVAL_MS = 5_000;

interface MachineAlarm {
  code: string;
  severity: 'info' | 'warning';
  title: string;
  isActive: (time: number) => boolean;
}

export interface SimulatedMachine {
  card: CardInput & { key: string };
  image?: File;
  getValues: (time: number) => FieldValues;
  /** The answer to `/status` and to a mention. */
  describeStatus: () => string;
  commands?: (CommandDeclaration & { getAnswer: () => string })[];
  alarms?: MachineAlarm[];
  runAction?: (actionId: string, input: unknown) => CommandReply;
}

export interface MachineContext {
  client: GatewayClient;
  /** When the plant last ran, or 0 on its first start. */
  lastRunTime: number;
  onError: (error: unknown) => void;
  signal: AbortSignal;
}

export async function runMachine(machine: SimulatedMachine, context: MachineContext): Promise<void> {
  const { client, lastRunTime, onError, signal } = context;
  const { card, image, commands = [] } = machine;
  await client.declareCommands([
    { name: 'status', description: 'Show the live readings' },
    ...commands.map(({ name, description, minRole }) => ({ name, description, minRole })),
  ]);
  await client.postCard({ ...card, mediaId: image && (await client.uploadMedia(image)).id });
  await postCurrentValues(machine, client);

  async function handleCommand(command: PolledCommand): Promise<CommandReply> {
    if (command.kind === 'action') {
      const reply = machine.runAction?.(command.actionId, command.input) ?? { status: 'failed' };
      await postCurrentValues(machine, client);
      return reply;
    }
    if (command.kind === 'mention' || command.command === 'status') {
      return { status: 'done', body: machine.describeStatus(), cardKey: card.key };
    }
    const declaration = commands.find(({ name }) => name === command.command);
    return { status: 'done', body: declaration?.getAnswer() ?? 'I do not know that command. Try /status.' };
  }

  await Promise.all([
    backfillHistory(client, card.key, machine.getValues, lastRunTime),
    runCommandLoop(client, { handleCommand, onError, signal }),
    runReportLoop(machine, context),
  ]);
}

function postCurrentValues({ card, getValues }: SimulatedMachine, client: GatewayClient): Promise<void> {
  return client.postReadings(card.key, createReadings(getValues(Date.now())));
}

async function runReportLoop(machine: SimulatedMachine, { client, onError, signal }: MachineContext) {
  const reportedAlarmStates = new Map<string, boolean>();

  async function postAlarmChanges(): Promise<void> {
    for (const { code, severity, title, isActive } of machine.alarms ?? []) {
      const isActiveNow = isActive(Date.now());
      if (reportedAlarmStates.get(code) === isActiveNow) continue;
      const cardKey = machine.card.key;
      await client.postAlarm(isActiveNow ? { code, severity, title, cardKey } : { code, state: 'resolved' });
      reportedAlarmStates.set(code, isActiveNow);
    }
  }

  while (!signal.aborted) {
    await postAlarmChanges().catch(onError);
    await sleep(READING_INTERVAL_MS, signal);
    await postCurrentValues(machine, client).catch(onError);
  }
}
