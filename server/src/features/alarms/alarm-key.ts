export const HEARTBEAT_ALARM_CODE = 'heartbeat_timeout';
const RULE_CODE_PREFIX = 'rule:';

/** What identifies an open alarm within its bot. */
export interface AlarmKey {
  asset: string;
  assetKey: string;
  isAssetImplicit: boolean;
  code: string;
}

export interface AlarmKeyInput {
  /** Default: the bot's name. */
  asset?: string | null;
  code?: string | null;
}

/** Only the server raises and resolves alarms with these codes. */
export function isReservedCode(code: string): boolean {
  const lowercaseCode = code.toLowerCase();
  return lowercaseCode === HEARTBEAT_ALARM_CODE || lowercaseCode.startsWith(RULE_CODE_PREFIX);
}

export function getAssetKey(asset: string): string {
  return asset.trim().normalize().toLowerCase();
}

export function createAlarmKey(botName: string, input: AlarmKeyInput): AlarmKey {
  const asset = input.asset ?? botName;
  const code = input.code ?? '';
  return { asset, assetKey: getAssetKey(asset), isAssetImplicit: !input.asset || isReservedCode(code), code };
}
