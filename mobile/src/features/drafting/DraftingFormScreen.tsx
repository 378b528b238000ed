import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";

import { useClientConfig } from "@/core/config/clientConfig";
import { spacing } from "@/core/theme";
import { AttachmentsRow, OutputLanguageRow, ToolFormScreen, useToolForm } from "@/features/runs";
import {
  Column,
  FormTextField,
  LANGUAGE_OPTIONS,
  Notice,
  Quote,
  Stepper,
  TextButton,
  ValueRow,
} from "@/shared/components";
import { joinDetails } from "@/shared/text";
import { createTextSchema } from "@/shared/validation";

const DEFAULT_CLAIM_COUNT = 12;

interface DraftingFields {
  description: string;
  fieldOfArt: string;
  claimCount: number;
  direction: string | null;
}

export function DraftingFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { limits } = useClientConfig();
  const form = useToolForm({
    tool: "drafting",
    schema: z.object({
      description: createTextSchema({
        min: limits.minDescriptionLength,
        max: limits.maxDescriptionLength,
      }),
      fieldOfArt: createTextSchema({ max: limits.maxFieldOfArtLength }),
      claimCount: z.number(),
      direction: z.nullable(z.string()),
    }),
    getInitialFields: (input): DraftingFields => ({
      description: input.description ?? "",
      fieldOfArt: input.fieldOfArt ?? "",
      claimCount: input.claimCount ?? DEFAULT_CLAIM_COUNT,
      direction: input.direction ?? null,
    }),
    descriptionField: "description",
  });
  const { control } = form.fields;
  const languageOptions = LANGUAGE_OPTIONS.map(({ value, label }) => ({
    value,
    label: joinDetails(label, t(`drafting.form.layouts.${value}`)),
  }));
  return (
    <ToolFormScreen form={form} buildInput={(fields) => ({ tool: "drafting", ...fields })}>
      <DirectionNotice control={control} />
      <FormTextField
        control={control}
        name="description"
        label={t("projects.descriptionLabel")}
        hint={t("projects.descriptionHint")}
        characterLimit={limits.maxDescriptionLength}
        multiline
      />
      <FormTextField
        control={control}
        name="fieldOfArt"
        label={t("drafting.form.fieldOfArt")}
        placeholder={t("drafting.form.fieldOfArtPlaceholder")}
        enterKeyHint="done"
      />
      <ClaimCountRow control={control} />
      <AttachmentsRow form={form} />
      <OutputLanguageRow form={form} options={languageOptions} />
    </ToolFormScreen>
  );
}

function ClaimCountRow({ control }: { control: Control<DraftingFields> }): ReactNode {
  const { t } = useTranslation();
  const { maxClaimCount } = useClientConfig().limits;
  const { value, onChange } = useController({ control, name: "claimCount" }).field;
  const label = t("drafting.form.claims");
  return (
    <ValueRow label={label}>
      <Stepper label={label} value={value} min={1} max={maxClaimCount} onChange={onChange} />
    </ValueRow>
  );
}

/** The Discovery direction that the draft builds on. It stays apart from the user's own text. */
function DirectionNotice({ control }: { control: Control<DraftingFields> }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "direction" }).field;
  if (!value) return null;
  return (
    <Column style={{ marginTop: spacing.lg }}>
      <Notice
        icon={Lightbulb}
        title={t("drafting.form.direction")}
        message={t("drafting.form.directionHint")}
      >
        <Quote text={value} numberOfLines={5} />
        <TextButton label={t("drafting.form.removeDirection")} onPress={() => onChange(null)} />
      </Notice>
    </Column>
  );
}
