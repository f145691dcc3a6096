import { codeDigits, EMAIL_CODE } from "@sustento/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, TextInput, View } from "react-native";
import { ThemedText } from "@/components/ui";
import { radius, space, themedStyles } from "@/theme";

const { length } = EMAIL_CODE;

interface Props {
  digits: string;
  wrong: boolean;
  onChange: (digits: string) => void;
  onSubmit: () => void;
}

/** A whole code pasted after some digits replaces them. */
function digitsAfterEdit(before: string, text: string): string {
  const added = codeDigits(text.slice(before.length));
  return added.length === length ? added : codeDigits(text).slice(0, length);
}

/** The cells only draw. One input lies unseen over them, so paste, autofill and screen readers work. */
export function CodeCells({ digits, wrong, onChange, onSubmit }: Props): ReactElement {
  const { t } = useTranslation("signIn");
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const cursor = focused ? Math.min(digits.length, length - 1) : null;
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, wrong && styles.wrong, index === cursor && styles.current]}
          >
            <ThemedText variant="title" maxFontSizeMultiplier={1.3}>
              {digits[index]}
            </ThemedText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        // Not `caretHidden`, with which a long press no longer offers to paste.
        selectionColor="transparent"
        selection={{ start: digits.length, end: digits.length }}
        aria-label={t("code.label", { length })}
        inputMode="numeric"
        // On Android `one-time-code` waits for an SMS.
        autoComplete={Platform.OS === "android" ? "email-otp" : "one-time-code"}
        value={digits}
        onChangeText={(text) => onChange(digitsAfterEdit(digits, text))}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cells: { flexDirection: "row", justifyContent: "space-between", gap: space.sm },
  cell: {
    flexShrink: 1,
    width: 48,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  wrong: { borderColor: colors.bad },
  // iOS sends no touches to a view of opacity 0.01 or less.
  input: {
    position: "absolute",
    inset: 0,
    opacity: 0.02,
    color: "transparent",
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
