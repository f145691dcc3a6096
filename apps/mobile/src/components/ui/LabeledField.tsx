import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { LucideIcon } from "lucide-react-native";
import { use, useState, type ReactElement, type ReactNode } from "react";
import { Platform, TextInput, View, type TextInputProps } from "react-native";
import { font, radius, space, themedStyles, useColors } from "@/theme";
import { FieldProblem } from "./FieldProblem";
import { InsideSheet } from "./Sheet";
import { ThemedText } from "./ThemedText";

interface Props extends TextInputProps {
  label: string;
  /** For a field whose purpose is plain from its icon, such as a search box. */
  labelHidden?: boolean;
  icon?: LucideIcon;
  problem?: string;
  trailing?: ReactNode;
}

export function LabeledField({
  label,
  labelHidden,
  icon: Icon,
  problem,
  trailing,
  style,
  ...input
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  // A sheet rises above the keyboard only for its own input, which throws on blur in a browser.
  const Input = use(InsideSheet) && Platform.OS !== "web" ? BottomSheetTextInput : TextInput;
  return (
    <View style={styles.field}>
      {!labelHidden && (
        <ThemedText aria-hidden variant="overline" ink="faint">
          {label}
        </ThemedText>
      )}
      <View
        style={[
          styles.frame,
          !!trailing && styles.withTrailing,
          focused && styles.focused,
          !!problem && styles.wrong,
        ]}
      >
        {Icon && <Icon size={20} color={colors.faint} />}
        <Input
          {...input}
          aria-label={label}
          placeholderTextColor={colors.faint}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      <FieldProblem text={problem} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.sm },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  withTrailing: { paddingRight: space.xs },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  wrong: { borderColor: colors.bad, boxShadow: `0 0 0 1px ${colors.bad}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: space.md,
    fontFamily: font.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: {
    minHeight: 112,
    maxHeight: 200,
    fontFamily: font.reading,
    fontSize: 15,
    textAlignVertical: "top",
  },
}));
