import type { CardFieldDefinition } from '../../api/cards';
import type { IconName } from '../ui';

export const displayTypeIcons: Record<CardFieldDefinition['displayType'], IconName> = {
  value: 'text-outline',
  gauge: 'speedometer-outline',
  trend: 'trending-up-outline',
  progress: 'battery-half-outline',
};
