import { useNavigation } from "@react-navigation/native";
import { useSession } from "./useServices";

/** Goes back, or to the first screen when a link opened this one and nothing lies under it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const { space } = useSession();
  return () => {
    // A second tap, or a late reply, must not close the screen below.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: space ? "Tabs" : "Welcome" }] });
  };
}
