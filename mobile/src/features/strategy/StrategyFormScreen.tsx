import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import * as z from "zod/mini";

import { useClientConfig } from "@/core/config/clientConfig";
import { useLanguage } from "@/core/i18n";
import { AttachmentsRow, OutputLanguageRow, ToolFormScreen, useToolForm } from "@/features/runs";
import { toggleItem } from "@/shared/arrays";
import { FormTextField, ListRow, Row, SectionTitle, SelectionMark } from "@/shared/components";
import { DEFAULT_OFFICES, type Office, OFFICES } from "@/shared/offices";
import { createTextSchema } from "@/shared/validation";

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface StrategyFields {
  description: string;
  jurisdictions: Office[];
}

export function StrategyFormScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { minDescriptionLength, maxDescriptionLength } = useClientConfig().limits;
  const form = useToolForm({
    tool: "strategy",
    schema: z.object({
      description: createTextSchema({ min: minDescriptionLength, max: maxDescriptionLength }),
      jurisdictions: z.array(z.enum(OFFICES)),
    }),
    getInitialFields: (input): StrategyFields => ({
      description: input.description ?? "",
      jurisdictions: input.jurisdictions ?? [DEFAULT_OFFICES[language]],
    }),
    descriptionField: "description",
  });
  const { control } = form.fields;
  const hasJurisdiction = useWatch({ control, name: "jurisdictions" }).length > 0;
  return (
    <ToolFormScreen
      form={form}
      disabledReason={hasJurisdiction ? undefined : t("strategy.form.noJurisdiction")}
      buildInput={(fields) => ({ tool: "strategy", ...fields })}
    >
      <JurisdictionsField control={control} />
      <FormTextField
        control={control}
        name="description"
        label={t("projects.descriptionLabel")}
        hint={t("strategy.form.descriptionHint")}
        characterLimit={maxDescriptionLength}
        multiline
      />
      <AttachmentsRow form={form} />
      <OutputLanguageRow form={form} />
    </ToolFormScreen>
  );
}

function JurisdictionsField({ control }: { control: Control<StrategyFields> }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "jurisdictions" }).field;
  const width = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? "100%" : "50%";

  return (
    <>
      <SectionTitle
        title={t("strategy.form.jurisdictions")}
        detail={t("strategy.form.selectedCount", { number: value.length })}
      />
      <Row align="flex-end" wrap>
        {OFFICES.map((office) => (
          <View key={office} style={{ width }}>
            <ListRow
              role="checkbox"
              aria-checked={value.includes(office)}
              leading={<SelectionMark shape="checkbox" isSelected={value.includes(office)} />}
              title={t(`common.offices.${office}`)}
              onPress={() => onChange(toggleItem(value, office))}
            />
          </View>
        ))}
      </Row>
    </>
  );
}
