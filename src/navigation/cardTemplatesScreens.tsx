import { requireRole } from '../components/layout/RoleGuard';
import { CardTemplateEditorScreen } from '../screens/cardTemplates/CardTemplateEditorScreen';
import { CardTemplateScreen } from '../screens/cardTemplates/CardTemplateScreen';
import { CardTemplatesScreen } from '../screens/cardTemplates/CardTemplatesScreen';
import type { AreaNavigation } from './areaNavigation';
import { Stack } from './Stack';

export type CardTemplatesRoutes = {
  CardTemplates: undefined;
  CardTemplate: { templateId: string };
  /** Without `templateId` it creates a template. */
  CardTemplateEditor: { templateId?: string };
};

export const cardTemplatesNavigation: AreaNavigation = {
  screens: (
    <Stack.Group screenLayout={requireRole('admin')}>
      <Stack.Screen name="CardTemplates" component={CardTemplatesScreen} />
      <Stack.Screen name="CardTemplate" component={CardTemplateScreen} />
      <Stack.Screen name="CardTemplateEditor" component={CardTemplateEditorScreen} />
    </Stack.Group>
  ),
  drawerEntries: [
    {
      route: 'CardTemplates',
      labelKey: 'drawer.cardTemplates',
      icon: 'speedometer-outline',
      minimumRole: 'admin',
      order: 50,
    },
  ],
};
