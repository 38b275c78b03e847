import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { RootRoutes } from '../navigation/routes';

/** The root stack's navigation. Inside an Inbox tab, `navigate` and `push` reach the root stack too. */
export function useAppNavigation() {
  return useNavigation<StackNavigationProp<RootRoutes>>();
}
