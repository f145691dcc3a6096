import { useWindowDimensions } from "react-native";

export function useSmallPhone(): boolean {
  return useWindowDimensions().height < 700;
}
