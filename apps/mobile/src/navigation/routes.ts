import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Ask: undefined;
  History: undefined;
  Thesis: undefined;
  Account: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Code: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Answer: { id: string };
  Collection: { id: string };
  SharedLinks: undefined;
  ChangeEmail: undefined;
  Legal: undefined;
  SharedAnswer: { id: string };
  Invite: { code: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes our routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackRoutes {}
  }
}
