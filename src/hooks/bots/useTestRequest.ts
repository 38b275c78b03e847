import { getServerUrl } from '../../api/serverAddress';
import { useSession } from '../session/useSession';

/** One line with double quotes, which runs in a Unix shell and in the Windows command prompt. */
export function useTestRequest(secret: string): string {
  const { serverAddress } = useSession();
  return `curl "${getServerUrl(serverAddress, '/bot/me')}" -H "Authorization: Bearer ${secret}"`;
}
