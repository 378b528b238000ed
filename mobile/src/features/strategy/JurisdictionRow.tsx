import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";
import { spacing } from "@/core/theme";
import {
  BulletList,
  Card,
  Column,
  DisclaimerBanner,
  LabeledBlock,
  ListRow,
  Note,
  SectionTitle,
  Sheet,
  Text,
  useSheet,
} from "@/shared/components";

interface JurisdictionRowProps {
  notes: Schemas["JurisdictionNotes"];
  rulesNote: string;
  language: Language;
}

/** Opens a sheet that keeps the model's advice apart from the office's rules. */
export function JurisdictionRow({ notes, rulesNote, language }: JurisdictionRowProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  // The sheet is tall enough to cover the screen's own banner.
  const disclaimer = (
    <Column style={{ marginHorizontal: -spacing.page }}>
      <DisclaimerBanner tool="strategy" />
    </Column>
  );
  return (
    <>
      <ListRow
        title={notes.name}
        subtitle={notes.headline}
        language={language}
        hasChevron
        onPress={sheet.open}
      />
      <Sheet controller={sheet} title={notes.name} header={disclaimer}>
        <SectionTitle title={t("strategy.advice")} />
        <Card>
          <Text variant="document" isBold language={language}>
            {notes.headline}
          </Text>
          <BulletList items={notes.advice} language={language} />
        </Card>
        <SectionTitle title={t("strategy.rules")} />
        <Column gap="lg">
          {notes.rules.map(({ topic, label, text }) => (
            <LabeledBlock key={topic} label={label} text={text} language={language} />
          ))}
          <Note icon={Info} text={rulesNote} />
        </Column>
      </Sheet>
    </>
  );
}
