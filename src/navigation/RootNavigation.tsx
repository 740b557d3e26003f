import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from '../hooks/useTheme';
import { AboutScreen } from '../screens/about/AboutScreen';
import { FreeformScreen } from '../screens/freeform/FreeformScreen';
import { LessonScreen } from '../screens/lesson/LessonScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { SessionScreen } from '../screens/session/SessionScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { SolutionScreen } from '../screens/solution/SolutionScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { TutorialsScreen } from '../screens/tutorials/TutorialsScreen';
import { WorkItOutScreen } from '../screens/workItOut/WorkItOutScreen';
import { MainTabs } from './MainTabs';

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs: MainTabs,
    Tutorials: TutorialsScreen,
    Setup: SetupScreen,
    Summary: SummaryScreen,
    Review: ReviewScreen,
    WorkItOut: WorkItOutScreen,
    Progress: ProgressScreen,
    About: AboutScreen,
  },
  groups: {
    // On iOS a swipe anywhere would go back, and take the touch from the beads.
    AbacusScreens: {
      screenOptions: { gestureEnabled: false },
      screens: {
        Freeform: FreeformScreen,
        Lesson: LessonScreen,
        Session: SessionScreen,
        Solution: SolutionScreen,
      },
    },
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigation() {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return <Navigation theme={navigationTheme} />;
}
