import { StackActions, useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";

/** Opens an answer over this screen, or goes back to it, so that linked answers never pile up. */
export function useOpenAnswer(): (id: string) => void {
  const navigation = useNavigation();
  return (id) => {
    Keyboard.dismiss();
    const stack = navigation.getParent<typeof navigation | undefined>() ?? navigation;
    const depth = [...(stack.getState()?.routes ?? [])]
      .reverse()
      .findIndex(({ params }) => params && "id" in params && params.id === id);
    if (depth === 0) return;
    navigation.dispatch(depth > 0 ? StackActions.pop(depth) : StackActions.push("Answer", { id }));
  };
}
