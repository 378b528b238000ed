import Paperclip from "lucide-react-native/icons/paperclip";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import * as z from "zod/mini";

import { useClientConfig } from "@/core/config/clientConfig";
import { spacing } from "@/core/theme";
import { AttachmentsRow, OutputLanguageRow, ToolFormScreen, useToolForm } from "@/features/runs";
import { Card, FormTextField, Note } from "@/shared/components";
import { createTextSchema } from "@/shared/validation";

export function FtoFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { limits } = useClientConfig();
  const form = useToolForm({
    tool: "fto",
    schema: z.object({
      productDescription: createTextSchema({
        min: limits.minDescriptionLength,
        max: limits.maxDescriptionLength,
      }),
      knownPatents: createTextSchema({ max: limits.maxRunTextLength }),
    }),
    getInitialFields: (input) => ({
      productDescription: input.productDescription ?? "",
      knownPatents: input.knownPatents ?? "",
    }),
    descriptionField: "productDescription",
  });
  const { control } = form.fields;
  return (
    <ToolFormScreen form={form} buildInput={(fields) => ({ tool: "fto", ...fields })}>
      <FormTextField
        control={control}
        name="productDescription"
        label={t("fto.form.product")}
        hint={t("fto.form.productHint")}
        characterLimit={limits.maxDescriptionLength}
        multiline
      />
      <FormTextField
        control={control}
        name="knownPatents"
        label={t("fto.form.patents")}
        placeholder={t("fto.form.patentsPlaceholder")}
        hint={t("fto.form.patentsHint")}
        autoCorrect={false}
        multiline
        style={styles.patents}
      />
      <AttachmentsRow form={form} label={t("fto.form.attachments")} />
      <OutputLanguageRow form={form} />
      <Card variant="muted" style={styles.notes}>
        <Note icon={Paperclip} text={t("fto.form.attachmentsNote")} />
        <Note icon={SearchX} text={t("fto.form.scopeNote")} />
      </Card>
    </ToolFormScreen>
  );
}

const styles = StyleSheet.create({
  patents: { minHeight: 104 },
  notes: { marginTop: spacing.lg },
});
