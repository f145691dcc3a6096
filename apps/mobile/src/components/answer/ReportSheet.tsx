import { zodResolver } from "@hookform/resolvers/zod";
import { queryEndpoints, REPORT_REASONS } from "@sustento/shared";
import type { ReactElement } from "react";
import { Controller, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceSet } from "@/components/ask/ChoiceSet";
import { ActionButton, ChoiceChip, FieldProblem, LabeledField, Sheet } from "@/components/ui";
import { useOnline } from "@/hooks/useOnline";
import { useReportAnswer } from "@/hooks/useReportAnswer";
import { errorText, validationText } from "@/lib/error-text";
import { showSnack } from "@/stores/snack";

const resolver = zodResolver(queryEndpoints.report.input);

interface Props {
  open: boolean;
  onClose: () => void;
  queryId: string;
}

export function ReportSheet({ open, onClose, queryId }: Props): ReactElement {
  const { t } = useTranslation(["answer", "ask", "common"]);
  const online = useOnline();
  const { mutate, error, isPending } = useReportAnswer();
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { id: queryId, comment: "" },
  });
  const reason = useController({ control, name: "reason" });

  const send = handleSubmit((report) =>
    mutate(report, {
      onSuccess() {
        showSnack({ tone: "good", text: t("report.sent") });
        reset();
        onClose();
      },
    }),
  );

  return (
    <Sheet open={open} onClose={onClose} title={t("report.title")} subtitle={t("report.subtitle")}>
      <ChoiceSet role="radiogroup" label={t("report.reason")}>
        {REPORT_REASONS.map((option) => (
          <ChoiceChip
            key={option}
            role="radio"
            label={t(`report.reasons.${option}`)}
            chosen={option === reason.field.value}
            onPress={() => reason.field.onChange(option)}
          />
        ))}
      </ChoiceSet>
      <FieldProblem text={reason.fieldState.error && t("report.reasonRequired")} />
      <Controller
        control={control}
        name="comment"
        render={({ field, fieldState }) => (
          <LabeledField
            multiline
            label={t("report.comment")}
            placeholder={t("ask:patientData")}
            value={field.value}
            onChangeText={field.onChange}
            problem={validationText(fieldState.error?.message)}
          />
        )}
      />
      <FieldProblem text={error ? errorText(error) : undefined} />
      <ActionButton
        size="large"
        label={t(online ? "report.send" : "common:offline")}
        disabled={!online}
        busy={isPending}
        onPress={() => void send()}
      />
    </Sheet>
  );
}
