import { alarms } from './alarms';
import { bots } from './bots';
import { cardTemplates } from './cardTemplates';
import { cards } from './cards';
import { chat } from './chat';
import { common } from './common';
import { conversations } from './conversations';
import { entry } from './entry';
import { members } from './members';
import { navigation } from './navigation';
import { push } from './push';
import { settings } from './settings';
import { ui } from './ui';
import { workflows } from './workflows';

export const en = {
  alarms,
  bots,
  cardTemplates,
  cards,
  chat,
  common,
  conversations,
  entry,
  members,
  navigation,
  push,
  settings,
  ui,
  workflows,
};
