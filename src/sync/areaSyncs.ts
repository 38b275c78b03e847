import type { AreaSync } from './areaSync';
import { alarmsSync } from './alarmsSync';
import { botsSync } from './botsSync';
import { cardsSync } from './cardsSync';
import { chatSync } from './chatSync';
import { conversationsSync } from './conversationsSync';
import { ecosystemsSync } from './ecosystemsSync';
import { membersSync } from './membersSync';
import { pushSync } from './pushSync';
import { workflowsSync } from './workflowsSync';

export const areaSyncs: readonly AreaSync[] = [
  ecosystemsSync,
  alarmsSync,
  botsSync,
  cardsSync,
  chatSync,
  conversationsSync,
  membersSync,
  pushSync,
  workflowsSync,
];
