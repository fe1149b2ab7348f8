import type { AnalysisKind, DayBudget } from '@menu-calories/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Today: undefined;
  Recipes: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `uris` are pictures that were chosen before the screen opened. */
  Capture: { kind: AnalysisKind; uris?: string[] };
  /** Shows the progress of a pending analysis, or why it failed. */
  Analyzing: { analysisId: string };
  MenuResult: { analysisId: string };
  /** `rankedFor` is the day that the menu behind it was scored against. */
  Dish: { analysisId: string; dishId: string; rankedFor: DayBudget };
  MakeItFit: { analysisId: string; dishId: string };
  SeeOnMenu: { analysisId: string; dishId: string };
  MealResult: { analysisId: string };
  HowEstimatesWork: undefined;
  RecipeDetail: { recipeId: string };
  LogEntryEdit: { date: string; entryId: string };
  QuickAdd: { date?: string } | undefined;
  DayLog: { date: string };
  Goals: undefined;
  /** Names the capture or the retry that a purchase goes on to. */
  Paywall: { kind?: AnalysisKind; analysisId?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how the library learns our routes
    interface RootParamList extends StackRoutes {}
  }
}
