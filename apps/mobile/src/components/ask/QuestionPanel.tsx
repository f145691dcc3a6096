import { emergencyKind } from "@sustento/shared";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";
import { ActionButton, BrandPanel, FieldProblem, GlassInset } from "@/components/ui";
import { useAskOption, useDraftText } from "@/hooks/useDrafts";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { useQuestionForm } from "@/hooks/useQuestionForm";
import { useSmallPhone } from "@/hooks/useSmallPhone";
import { hero, space, typeScale } from "@/theme";
import { AskHeading } from "./AskHeading";
import { EmergencyAdvice } from "./EmergencyAdvice";
import { QuestionHints } from "./QuestionHints";
import { ThesisSwitch } from "./ThesisSwitch";

const NARROW = 360;

export function QuestionPanel(): ReactElement {
  const { t } = useTranslation("ask");
  const compact = useWindowDimensions().width <= NARROW;
  const keyboardOpen = useKeyboardOpen();
  // With the heading, the keyboard would cover the button.
  const cramped = useSmallPhone() && keyboardOpen;
  const [focused, setFocused] = useState(false);
  const [thesisMode, setThesisMode] = useAskOption("thesisMode");
  const [filters] = useAskOption("filters");
  const field = useDraftText(null);
  const { problem, button } = useQuestionForm({ thesisMode, filters, followUpOf: null });
  const emergency = emergencyKind(field.value);

  return (
    <BrandPanel style={compact ? styles.compactPanel : styles.panel}>
      {/* In the heading's place the advice is above the keyboard, and the field barely moves. */}
      {emergency ? (
        <EmergencyAdvice kind={emergency} />
      ) : (
        !cramped && <AskHeading compact={compact} />
      )}
      <GlassInset
        field
        style={[styles.field, !emergency && !cramped && styles.roomy, focused && styles.focused]}
      >
        <TextInput
          multiline
          aria-label={t("field")}
          placeholder={t("placeholder")}
          placeholderTextColor={hero.softText}
          selectionColor={hero.glowBottom}
          cursorColor={hero.ring}
          value={field.value}
          onChangeText={field.onChangeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, cramped && styles.shortInput]}
        />
        <FieldProblem onHero text={problem} />
        <QuestionHints onHero text={field.value} />
      </GlassInset>
      <View style={styles.actions}>
        <ThesisSwitch on={thesisMode} onChange={setThesisMode} />
        <ActionButton
          {...button}
          look="onHero"
          trailingIcon={button.disabled || compact ? undefined : ArrowRight}
          style={styles.submit}
        />
      </View>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.lg },
  compactPanel: { gap: space.md, padding: space.lg },
  field: { gap: space.xs },
  roomy: { minHeight: 152 },
  focused: { borderColor: hero.text, boxShadow: `0 0 0 1px ${hero.text}` },
  input: {
    ...typeScale.answer,
    flexGrow: 1,
    minHeight: 75,
    maxHeight: 154,
    padding: 0,
    color: hero.text,
    textAlignVertical: "top",
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  shortInput: { maxHeight: 100 },
  actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  // Fills the row only when large text pushes it under the switch.
  submit: { flexGrow: 1 },
});
