import type { ComponentProps, ReactElement, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useBottomClearance } from "@/hooks/useBottomClearance";
import { GUTTER, space } from "@/theme";

interface Props extends ComponentProps<typeof ScrollView> {
  ref?: Ref<ScrollView>;
}

export function PageScroll({ contentContainerStyle, ...rest }: Props): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // On iOS a multiline field's keyboard has no key that puts it away.
      keyboardDismissMode="interactive"
      {...rest}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: space.xs },
});
