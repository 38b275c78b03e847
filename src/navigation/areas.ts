import { alarmsNavigation } from './alarmsScreens';
import type { AreaNavigation } from './areaNavigation';
import { botsNavigation } from './botsScreens';
import { cardTemplatesNavigation } from './cardTemplatesScreens';
import { cardsNavigation } from './cardsScreens';
import { chatNavigation } from './chatScreens';
import { conversationsNavigation } from './conversationsScreens';
import { membersNavigation } from './membersScreens';
import { pushNavigation } from './pushScreens';
import { settingsNavigation } from './settingsScreens';
import { workflowsNavigation } from './workflowsScreens';

export const areas: readonly AreaNavigation[] = [
  alarmsNavigation,
  botsNavigation,
  cardTemplatesNavigation,
  cardsNavigation,
  chatNavigation,
  conversationsNavigation,
  membersNavigation,
  pushNavigation,
  settingsNavigation,
  workflowsNavigation,
];
