import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Language } from "@/core/i18n";
import { Column, Row, SectionTitle, TextButton } from "@/shared/components";

interface SectionHeadingProps {
  title: string;
  language?: Language;
  onOpenContents: () => void;
}

/** An office's heading can be long, so it wraps beside the button instead of displacing it. */
export function SectionHeading({ onOpenContents, ...props }: SectionHeadingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Column fill>
        <SectionTitle {...props} />
      </Column>
      <TextButton
        isMuted
        label={t("drafting.sections.contents")}
        onPress={onOpenContents}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { marginTop: 0, justifyContent: "flex-end" } });
