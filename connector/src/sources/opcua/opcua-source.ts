import {
  AttributeIds,
  type ClientSession,
  coerceNodeId,
  type DataValue,
  StatusCodes,
  TimestampsToReturn,
  type UserIdentityInfo,
  UserTokenType,
} from 'node-opcua-client';
import type { SourceConfig } from '../../config/config-schema.js';
import { readSecret } from '../../config/read-secret.js';
import { sleep } from '../../utils/timing.js';
import { removeScaling } from '../scaling.js';
import { assertBeforeDeadline, type SampleListener, type Source, WriteRefusedError } from '../source.js';
import { runWithSession } from './opcua-session.js';
import { convertDataValue, createVariant, resolveNamespace } from './opcua-values.js';

const MONITORED_ITEM_QUEUE_SIZE = 10;
/** With these results the server has lost contact with the controller, so the write may have run. */
const UNCERTAIN_WRITE_RESULTS = [StatusCodes.BadTimeout, StatusCodes.BadCommunicationError];

export function createOpcuaSource(config: SourceConfig<'opcua'>, environment: NodeJS.ProcessEnv): Source {
  const { credentials, samplingIntervalSeconds, pollIntervalSeconds, requestTimeoutSeconds } =
    config.connection;
  const identity: UserIdentityInfo = credentials
    ? {
        type: UserTokenType.UserName,
        userName: credentials.username,
        password: readSecret(credentials.passwordVariable, environment),
      }
    : { type: UserTokenType.Anonymous };
  let activeConnection: { session: ClientSession; namespaces: string[] } | null = null;

  /** The subscription reports changes. The periodic read confirms unchanged values and detects an unresponsive server. */
  async function monitorTags(session: ClientSession, onSample: SampleListener, signal: AbortSignal) {
    const namespaces = await session.readNamespaceArray();
    const items = config.tags.map((tag) => ({
      nodeId: resolveNamespace(tag.nodeId, namespaces),
      attributeId: AttributeIds.Value,
    }));
    const subscription = await session.createSubscription2({
      requestedPublishingInterval: samplingIntervalSeconds * 1000,
      publishingEnabled: true,
    });
    const monitoredItems = await subscription.monitorItems(
      items,
      {
        samplingInterval: samplingIntervalSeconds * 1000,
        queueSize: MONITORED_ITEM_QUEUE_SIZE,
        discardOldest: true,
      },
      TimestampsToReturn.Neither,
    );
    const reportValue = (dataValue: DataValue, index: number) => {
      const tag = config.tags[index];
      if (tag) onSample(convertDataValue(tag.key, dataValue));
    };
    monitoredItems.on('changed', (_item, dataValue, index) => reportValue(dataValue, index));

    activeConnection = { session, namespaces };
    try {
      while (!signal.aborted) {
        (await session.read(items)).forEach(reportValue);
        await sleep(pollIntervalSeconds * 1000, signal);
      }
    } finally {
      activeConnection = null;
      monitoredItems.removeAllListeners('changed');
    }
  }

  return {
    silenceTimeoutMs: (pollIntervalSeconds + requestTimeoutSeconds) * 1000,

    run: (onSample, signal) =>
      runWithSession(config, identity, (session) => monitorTags(session, onSample, signal)),

    async write(request) {
      const target = config.actions.find((action) => action.id === request.actionId)?.write;
      if (!target)
        throw new WriteRefusedError('invalidValue', `Action ${request.actionId} is not configured`);
      if (!activeConnection) throw new WriteRefusedError('notConnected', 'No session is open');
      const { session, namespaces } = activeConnection;
      const nodeId = coerceNodeId(resolveNamespace(target.nodeId, namespaces));
      const dataType = await session.getBuiltInDataType(nodeId).catch((error: unknown) => {
        throw new WriteRefusedError('rejectedByMachine', `Cannot read the type of ${nodeId}`, {
          cause: error,
        });
      });
      const rawValue =
        typeof request.value === 'number' ? removeScaling(request.value, target) : request.value;
      const variant = createVariant(rawValue, dataType);
      if (!variant) throw new WriteRefusedError('invalidValue', `${nodeId} cannot hold ${rawValue}`);

      assertBeforeDeadline(request);
      const result = await session.write({
        nodeId,
        attributeId: AttributeIds.Value,
        value: { value: variant },
      });
      if (result.isGoodish()) return;
      const message = `Writing ${nodeId} returned ${result.name}`;
      const isUncertain = UNCERTAIN_WRITE_RESULTS.some((statusCode) => statusCode.equals(result));
      throw isUncertain ? new Error(message) : new WriteRefusedError('rejectedByMachine', message);
    },
  };
}
