import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { AlarmsRoutes } from './alarmsScreens';
import type { BotsRoutes } from './botsScreens';
import type { CardTemplatesRoutes } from './cardTemplatesScreens';
import type { CardsRoutes } from './cardsScreens';
import type { ChatRoutes } from './chatScreens';
import type { ConversationsRoutes } from './conversationsScreens';
import type { MembersRoutes } from './membersScreens';
import type { SettingsRoutes } from './settingsScreens';
import type { WorkflowsRoutes } from './workflowsScreens';

export const INBOX_TAB_NAMES = ['Chats', 'Topics', 'Tasks', 'Alarms'] as const;

export type InboxTabName = (typeof INBOX_TAB_NAMES)[number];

export type InboxRoutes = Record<InboxTabName, undefined>;

export type DrawerRoutes = { Tabs: NavigatorScreenParams<InboxRoutes> | undefined };

export type EntryRoutes = {
  SignIn: undefined;
  InviteCode: { serverAddress: string; userId: string };
};

export type RootRoutes = {
  Ecosystems: undefined;
  Inbox: NavigatorScreenParams<DrawerRoutes> | undefined;
} & AlarmsRoutes &
  BotsRoutes &
  CardTemplatesRoutes &
  CardsRoutes &
  ChatRoutes &
  ConversationsRoutes &
  MembersRoutes &
  SettingsRoutes &
  WorkflowsRoutes;

export type RouteWithoutParams = {
  [Name in keyof RootRoutes]: undefined extends RootRoutes[Name] ? Name : never;
}[keyof RootRoutes];

export type ScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;
