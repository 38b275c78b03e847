import type { Step } from '../../api/workflowTemplates';
import type { IconName } from '../ui';

export const stepIcons: Record<Step['type'], IconName> = {
  instruction: 'reader-outline',
  checklist: 'checkbox-outline',
  numeric: 'speedometer-outline',
  photo: 'camera-outline',
  choice: 'radio-button-on-outline',
};
