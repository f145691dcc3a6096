import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AnswerScreen } from "@/screens/AnswerScreen";
import { ChangeEmailScreen } from "@/screens/ChangeEmailScreen";
import { CodeScreen } from "@/screens/CodeScreen";
import { CollectionScreen } from "@/screens/CollectionScreen";
import { InviteScreen } from "@/screens/InviteScreen";
import { LegalScreen } from "@/screens/LegalScreen";
import { SharedAnswerScreen } from "@/screens/SharedAnswerScreen";
import { SharedLinksScreen } from "@/screens/SharedLinksScreen";
import { WelcomeScreen } from "@/screens/WelcomeScreen";
import { useOpenSheetsStore } from "@/stores/open-sheets";
import type { StackRoutes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack({ signedIn }: { signedIn: boolean }): ReactElement {
  const covered = useOpenSheetsStore((state) => state.count > 0);
  return (
    <View
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? "no-hide-descendants" : "auto"}
      style={styles.fill}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {signedIn ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Answer" component={AnswerScreen} />
            <Stack.Screen name="Collection" component={CollectionScreen} />
            <Stack.Screen name="SharedLinks" component={SharedLinksScreen} />
            <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
            <Stack.Screen name="Legal" component={LegalScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
          </>
        )}
        <Stack.Screen name="SharedAnswer" component={SharedAnswerScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
      </Stack.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
