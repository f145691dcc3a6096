import { StackActions, useNavigation } from "@react-navigation/native";

export function useBackToAsk(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Ask" }));
}
