import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AnalyzingScreen } from '../screens/AnalyzingScreen';
import { CaptureScreen } from '../screens/CaptureScreen';
import { DishScreen } from '../screens/DishScreen';
import { HowEstimatesWorkScreen } from '../screens/HowEstimatesWorkScreen';
import { MakeItFitScreen } from '../screens/MakeItFitScreen';
import { MealResultScreen } from '../screens/MealResultScreen';
import { MenuResultScreen } from '../screens/MenuResultScreen';
import { SeeOnMenuScreen } from '../screens/SeeOnMenuScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { usePalette, useScheme } from '../theme';
import { FloatingTabBar } from './FloatingTabBar';
import type { StackRoutes, TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const Root = createNativeStackNavigator<StackRoutes>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: usePalette().canvas } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => 'Menu Calorie Tracking' }}>
      <Root.Navigator screenOptions={{ headerShown: false }}>
        <Root.Screen name="Tabs" component={Tabs} />
        <Root.Screen name="Capture" component={CaptureScreen} />
        <Root.Screen name="Analyzing" component={AnalyzingScreen} />
        <Root.Screen name="MenuResult" component={MenuResultScreen} />
        <Root.Screen name="Dish" component={DishScreen} />
        <Root.Screen name="MakeItFit" component={MakeItFitScreen} />
        <Root.Screen name="SeeOnMenu" component={SeeOnMenuScreen} />
        <Root.Screen name="MealResult" component={MealResultScreen} />
        <Root.Screen name="HowEstimatesWork" component={HowEstimatesWorkScreen} />
      </Root.Navigator>
    </NavigationContainer>
  );
}
