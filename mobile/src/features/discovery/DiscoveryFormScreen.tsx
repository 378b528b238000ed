import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";

import type { ToolInput } from "@/core/api/runs";
import { useClientConfig } from "@/core/config/clientConfig";
import { AttachmentsRow, OutputLanguageRow, ToolFormScreen, useToolForm } from "@/features/runs";
import { FormTextField, SectionTitle, Text } from "@/shared/components";
import { createTextSchema } from "@/shared/validation";

import { ParameterPicker } from "./ParameterPicker";

interface DiscoveryFields {
  problemStatement: string;
  contradiction: { improving: number | null; worsening: number | null };
}

function buildInput({
  problemStatement,
  contradiction: { improving, worsening },
}: DiscoveryFields): ToolInput<"discovery"> {
  const contradiction = improving === null || worsening === null ? null : { improving, worsening };
  return { tool: "discovery", problemStatement, contradiction };
}

export function DiscoveryFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { maxDescriptionLength } = useClientConfig().limits;
  const form = useToolForm({
    tool: "discovery",
    schema: z.object({
      problemStatement: createTextSchema({ min: 1, max: maxDescriptionLength }),
      contradiction: z.object({
        improving: z.nullable(z.number()),
        worsening: z.nullable(z.number()),
      }),
    }),
    getInitialFields: (input): DiscoveryFields => ({
      problemStatement: input.problemStatement ?? "",
      contradiction: input.contradiction ?? { improving: null, worsening: null },
    }),
    descriptionField: "problemStatement",
  });
  const { control } = form.fields;
  const { improving, worsening } = useWatch({ control, name: "contradiction" });
  const hasOnlyOneParameter = (improving === null) !== (worsening === null);
  return (
    <ToolFormScreen
      form={form}
      buildInput={buildInput}
      disabledReason={hasOnlyOneParameter ? t("discovery.form.incomplete") : undefined}
    >
      <FormTextField
        control={control}
        name="problemStatement"
        label={t("discovery.form.problem")}
        hint={t("discovery.form.problemHint")}
        characterLimit={maxDescriptionLength}
        multiline
      />
      <ContradictionField control={control} />
      <AttachmentsRow form={form} />
      <OutputLanguageRow form={form} />
    </ToolFormScreen>
  );
}

function ContradictionField({ control }: { control: Control<DiscoveryFields> }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "contradiction" });
  return (
    <>
      <SectionTitle title={t("discovery.contradiction")} detail={t("discovery.form.optional")} />
      <Text variant="caption" color="textMuted">
        {t("discovery.form.contradictionHint")}
      </Text>
      {(["improving", "worsening"] as const).map((side) => (
        <ParameterPicker
          key={side}
          side={side}
          value={field.value[side]}
          onChange={(number) => field.onChange({ ...field.value, [side]: number })}
        />
      ))}
    </>
  );
}
