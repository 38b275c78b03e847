import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A reserved name that passes the app's https validation and stands for the local HTTP server. */
export const DEV_SERVER_ADDRESS = 'https://dev-server.invalid';

function getLocalServerOrigin(): string {
  const configuredPort = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? '3000';

  if (Platform.OS === 'web') {
    // The query parameter lets one web export serve any number of test servers.
    const port = new URLSearchParams(window.location.search).get('serverPort') ?? configuredPort;
    return `http://${window.location.hostname}:${Number(port)}`;
  }

  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? '127.0.0.1'}`);
  return `http://${metroUrl.hostname}:${configuredPort}`;
}

export function resolveDevServerOrigin(origin: string): string {
  return origin === DEV_SERVER_ADDRESS ? getLocalServerOrigin() : origin;
}
