import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Attachment } from "@/core/api/attachments";
import { IconButton, Row, SectionTitle, Text, TextField } from "@/shared/components";
import { countCharacters } from "@/shared/text";

import type { Corrections } from "./useCorrections";

interface TextEditorProps {
  attachment: Attachment;
  corrections: Corrections;
}

export function TextEditor({ attachment, corrections }: TextEditorProps): ReactNode {
  const { t } = useTranslation();
  const { parts, changePart } = corrections;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const index = Math.min(selectedIndex, parts.length - 1);
  const count = parts.reduce((sum, part) => sum + countCharacters(part), 0);
  return (
    <>
      <SectionTitle title={t("capture.text.label")} detail={t("common.characters", { count })} />
      <TextField
        key={index}
        label={t("capture.text.label")}
        isLabelHidden
        hint={t("capture.text.hint")}
        placeholder={t("capture.text.empty")}
        value={parts[index] ?? ""}
        onChangeText={(text) => changePart(index, text)}
        language={attachment.language}
        multiline
        autoCorrect={false}
        style={{ minHeight: attachment.hasPreview ? 200 : 260 }}
      />
      {parts.length > 1 && (
        <Row justify="center" gap="md">
          <IconButton
            icon={ChevronLeft}
            label={t("capture.text.previousPart")}
            disabled={index === 0}
            onPress={() => setSelectedIndex(index - 1)}
          />
          <Text color="textSecondary" aria-live="polite">
            {t("capture.text.part", { number: index + 1, total: parts.length })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t("capture.text.nextPart")}
            disabled={index === parts.length - 1}
            onPress={() => setSelectedIndex(index + 1)}
          />
        </Row>
      )}
    </>
  );
}
