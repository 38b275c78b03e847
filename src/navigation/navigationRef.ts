import { createNavigationContainerRef } from '@react-navigation/native';

import { selectEcosystem } from '../stores/sessionStore';
import type { InboxTabName, RootRoutes } from './routes';

/** Navigation for code outside a screen, such as sheet content or a notification handler. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();

let displayedEcosystemId: string | undefined;
let pendingNavigation: { ecosystemId: string; navigate: () => void } | undefined;

function runPendingNavigation(): void {
  if (!pendingNavigation || pendingNavigation.ecosystemId !== displayedEcosystemId) return;
  if (!navigationRef.isReady()) return;

  const { navigate } = pendingNavigation;
  pendingNavigation = undefined;
  navigate();
}

/**
 * Selects the ecosystem and calls `navigate` once its screens are mounted. A later call replaces a waiting
 * one.
 */
export function navigateInEcosystem(ecosystemId: string, navigate: () => void): void {
  pendingNavigation = { ecosystemId, navigate };
  selectEcosystem(ecosystemId);
  runPendingNavigation();
}

export function setDisplayedEcosystem(ecosystemId: string | undefined): void {
  displayedEcosystemId = ecosystemId;
  runPendingNavigation();
}

export function openInboxTab(tabName: InboxTabName): void {
  navigationRef.navigate('Inbox', { screen: 'Tabs', params: { screen: tabName } }, { pop: true });
}

export function cancelPendingNavigation(): void {
  pendingNavigation = undefined;
  displayedEcosystemId = undefined;
}
