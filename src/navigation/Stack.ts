import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';

import type { RootRoutes } from './routes';

export const Stack = createStackNavigator<RootRoutes>();

export const stackScreenOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
