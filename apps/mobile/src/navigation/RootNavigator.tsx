import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AnalyzingScreen } from '../screens/AnalyzingScreen';
import { CaptureScreen } from '../screens/CaptureScreen';
import { DishScreen } from '../screens/DishScreen';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { OnboardingScreen } from '../screens/goals/OnboardingScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HowEstimatesWorkScreen } from '../screens/HowEstimatesWorkScreen';
import { DayLogScreen } from '../screens/log/DayLogScreen';
import { LogEntryEditScreen } from '../screens/log/LogEntryEditScreen';
import { QuickAddScreen } from '../screens/log/QuickAddScreen';
import { MakeItFitScreen } from '../screens/MakeItFitScreen';
import { MealResultScreen } from '../screens/MealResultScreen';
import { MenuResultScreen } from '../screens/MenuResultScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { RecipeDetailScreen } from '../screens/recipes/RecipeDetailScreen';
import { RecipesScreen } from '../screens/recipes/RecipesScreen';
import { SeeOnMenuScreen } from '../screens/SeeOnMenuScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { useProfile } from '../state';
import { usePalette, useScheme } from '../theme';
import { FloatingTabBar } from './FloatingTabBar';
import type { StackRoutes, TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const Root = createNativeStackNavigator<StackRoutes>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Recipes" component={RecipesScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const onboarded = useProfile((profile) => profile.onboarded);
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: usePalette().canvas } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => 'Menu Calorie Tracking' }}>
      <Root.Navigator screenOptions={{ headerShown: false }}>
        {onboarded ? (
          <>
            <Root.Screen name="Tabs" component={Tabs} />
            <Root.Screen name="Capture" component={CaptureScreen} />
            <Root.Screen name="Analyzing" component={AnalyzingScreen} />
            <Root.Screen name="MenuResult" component={MenuResultScreen} />
            <Root.Screen name="Dish" component={DishScreen} />
            <Root.Screen name="MakeItFit" component={MakeItFitScreen} />
            <Root.Screen name="SeeOnMenu" component={SeeOnMenuScreen} />
            <Root.Screen name="MealResult" component={MealResultScreen} />
            <Root.Screen name="HowEstimatesWork" component={HowEstimatesWorkScreen} />
            <Root.Screen name="RecipeDetail" component={RecipeDetailScreen} />
            <Root.Screen name="DayLog" component={DayLogScreen} />
            <Root.Screen name="LogEntryEdit" component={LogEntryEditScreen} />
            <Root.Screen name="QuickAdd" component={QuickAddScreen} />
            <Root.Screen name="Goals" component={GoalsScreen} />
            <Root.Screen name="Paywall" component={PaywallScreen} />
          </>
        ) : (
          <Root.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Root.Navigator>
    </NavigationContainer>
  );
}
