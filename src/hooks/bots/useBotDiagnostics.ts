import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getBotDiagnosticsQuery } from '../../api/bots';
import { useIsLive } from '../useConnection';

const REFRESH_INTERVAL_MS = 3_000;

/** Polls while the screen is in view, because no event announces a bot's activity. */
export function useBotDiagnostics(botId: string) {
  const isFocused = useIsFocused();
  const isLive = useIsLive();
  return useQuery({
    ...getBotDiagnosticsQuery(botId),
    staleTime: 0,
    refetchInterval: isFocused && isLive ? REFRESH_INTERVAL_MS : false,
  });
}
