import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactNode } from 'react';

import type { Role } from '../api/ecosystems';
import type { IconName } from '../components/ui';
import type { InboxTabName, RouteWithoutParams } from './routes';

export interface DrawerEntry {
  route: RouteWithoutParams;
  labelKey: ParseKeys<'navigation'>;
  icon: IconName;
  /** Entries for admins are listed under the Admin heading. */
  minimumRole: Role;
  order: number;
}

export interface TabBadge {
  count: number;
  isCritical?: boolean;
}

export interface InboxTab {
  /** Fills the space between the Inbox header and the tab bar; start it with `<PageTitle>`. */
  Screen: ComponentType;
  useBadge: () => TabBadge;
}

/** What one area of the app adds to the navigation. */
export interface AreaNavigation {
  /** `<Stack.Screen>` elements in a fragment or a `<Stack.Group>`. */
  screens?: ReactNode;
  drawerEntries?: readonly DrawerEntry[];
  inboxTabs?: Partial<Record<InboxTabName, InboxTab>>;
  /**
   * Mounted above the screens while a user is signed in, also when no ecosystem is selected.
   * They remount when the ecosystem changes.
   */
  signedInComponents?: readonly ComponentType[];
  /** Shown under the header of every `AppScreen` while an ecosystem is selected. */
  AlarmStrip?: ComponentType;
}
