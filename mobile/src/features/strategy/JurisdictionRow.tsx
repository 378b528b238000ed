import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";
import {
  BulletList,
  Card,
  Column,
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
  return (
    <>
      <ListRow
        title={notes.name}
        subtitle={notes.headline}
        language={language}
        hasChevron
        onPress={sheet.open}
      />
      <Sheet controller={sheet} title={notes.name}>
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
