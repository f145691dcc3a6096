import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { AccountScreen } from "@/screens/AccountScreen";
import { AskScreen } from "@/screens/AskScreen";
import { HistoryScreen } from "@/screens/HistoryScreen";
import { ThesisScreen } from "@/screens/ThesisScreen";
import type { TabRoutes } from "./routes";
import { TabDock } from "./TabDock";

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabDock {...props} />}
    >
      <Tab.Screen name="Ask" component={AskScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Thesis" component={ThesisScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
