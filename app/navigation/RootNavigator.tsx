import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from '@/app/screens/AboutScreen';
import { AchievementsScreen } from '@/app/screens/AchievementsScreen';
import { BookOrderScreen } from '@/app/screens/BookOrderScreen';
import { BookScreen } from '@/app/screens/BookScreen';
import { CalendarScreen } from '@/app/screens/CalendarScreen';
import { DayEntryScreen } from '@/app/screens/DayEntryScreen';
import { EarlierTotalsScreen } from '@/app/screens/EarlierTotalsScreen';
import { MemorialScreen } from '@/app/screens/MemorialScreen';
import { MonthlyReportScreen } from '@/app/screens/MonthlyReportScreen';
import { NewCycleScreen } from '@/app/screens/NewCycleScreen';
import { OnboardingScreen } from '@/app/screens/OnboardingScreen';
import { PlanSetupScreen } from '@/app/screens/PlanSetupScreen';
import { QuizScreen } from '@/app/screens/QuizScreen';
import { ReaderScreen } from '@/app/screens/ReaderScreen';
import { RoleHistoryScreen } from '@/app/screens/RoleHistoryScreen';
import { ServiceYearScreen } from '@/app/screens/ServiceYearScreen';
import { SettingsScreen } from '@/app/screens/SettingsScreen';
import { TimerScreen } from '@/app/screens/TimerScreen';
import { TimerReviewSheet } from '@/components/timer/TimerReviewSheet';
import { SheetHost } from '@/components/ui/SheetHost';
import { useSettings } from '@/contexts/app-contexts';
import { useNotificationSync } from '@/hooks/notifications/use-notification-sync';
import { useWidgetSync } from '@/hooks/widgets/use-widget-sync';
import { useTheme } from '@/theme/theme-context';
import { durations } from '@/theme/tokens';
import type { StackParams } from './routes';
import { renderStagedRoute } from './StagedRoute';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator() {
  const { onboardingCompleted } = useSettings();
  const { colors, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  useNotificationSync();
  useWidgetSync();

  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  // These are cards, not native modals: on iOS a native modal would cover toasts and sheets.
  const slideUpOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    animationDuration: durations.normal,
  } as const;

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <SheetHost>
        <Stack.Navigator
          screenLayout={renderStagedRoute}
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
          {onboardingCompleted ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen
                name="DayEntry"
                component={DayEntryScreen}
                getId={({ params }) => params.date}
                options={slideUpOptions}
              />
              <Stack.Screen name="Timer" component={TimerScreen} options={slideUpOptions} />
              <Stack.Screen name="Calendar" component={CalendarScreen} />
              <Stack.Screen name="ServiceYear" component={ServiceYearScreen} />
              <Stack.Screen name="EarlierTotals" component={EarlierTotalsScreen} />
              <Stack.Screen name="MonthlyReport" component={MonthlyReportScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="RoleHistory" component={RoleHistoryScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
              <Stack.Screen name="Book" component={BookScreen} />
              <Stack.Screen name="Reader" component={ReaderScreen} />
              <Stack.Screen name="PlanSetup" component={PlanSetupScreen} />
              <Stack.Screen name="NewCycle" component={NewCycleScreen} options={slideUpOptions} />
              <Stack.Screen name="Memorial" component={MemorialScreen} />
              <Stack.Screen name="Quiz" component={QuizScreen} options={slideUpOptions} />
              <Stack.Screen name="Achievements" component={AchievementsScreen} />
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          <Stack.Screen
            name="BookOrder"
            component={BookOrderScreen}
            navigationKey={String(onboardingCompleted)}
          />
        </Stack.Navigator>
        <TimerReviewSheet />
      </SheetHost>
    </NavigationContainer>
  );
}
