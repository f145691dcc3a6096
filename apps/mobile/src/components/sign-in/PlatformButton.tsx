import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { FieldProblem } from "@/components/ui";
import { usePlatformSignIn } from "@/hooks/usePlatformSignIn";
import { useSignIn } from "@/hooks/useSignIn";
import { errorText } from "@/lib/error-text";
import { useColors, useScheme } from "@/theme";

export function PlatformButton({
  onCodeNeeded,
}: {
  onCodeNeeded: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const scheme = useScheme();
  const { brand } = useColors();
  const platform = usePlatformSignIn();
  const { mutate, isPending, error } = useMutation({
    mutationFn: useSignIn().continueWith,
    onSuccess: (outcome) => outcome === "code_needed" && onCodeNeeded(),
  });
  if (!platform) return null;
  return (
    <>
      <platform.Button scheme={scheme} onPress={() => !isPending && mutate(platform)} />
      {isPending && <ActivityIndicator aria-label={t("loading")} color={brand} />}
      <FieldProblem text={error ? errorText(error) : undefined} />
    </>
  );
}
