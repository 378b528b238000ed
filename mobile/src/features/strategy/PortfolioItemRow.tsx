import ChevronRight from "lucide-react-native/icons/chevron-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";
import { MIN_TOUCH_SIZE, spacing } from "@/core/theme";
import {
  Column,
  Icon,
  LabeledBlock,
  Notice,
  Row,
  Sheet,
  Text,
  Touchable,
  useSheet,
} from "@/shared/components";

export type PortfolioLayer = keyof Schemas["Portfolio"];

interface PortfolioItemProps {
  item: Schemas["PortfolioItem"];
  layer: PortfolioLayer;
  language: Language;
}

/** One filing or publication in the diagram. It opens a sheet with its scope and rationale. */
export function PortfolioItemRow({ item, layer, language }: PortfolioItemProps): ReactNode {
  const sheet = useSheet();
  const isPublication = item.publicationWarning !== null;
  return (
    <>
      <Touchable onPress={sheet.open} feedback="opacity" style={styles.row}>
        <Column fill>
          <Text variant={layer === "core" ? "document" : "body"} isBold language={language}>
            {item.title}
          </Text>
          <Row gap="xs">
            {isPublication && <Icon icon={TriangleAlert} size={13} color="warning" />}
            <Text
              variant="caption"
              color={isPublication ? "warning" : "textMuted"}
              language={language}
              style={styles.form}
            >
              {item.form}
            </Text>
          </Row>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Touchable>
      <Sheet controller={sheet} title={item.title}>
        <PortfolioItemDetails item={item} language={language} />
      </Sheet>
    </>
  );
}

function PortfolioItemDetails({ item, language }: Omit<PortfolioItemProps, "layer">): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <Text color="textMuted" language={language}>
        {item.form}
      </Text>
      <LabeledBlock label={t("strategy.scope")}>
        <Text variant="document" language={language}>
          {item.scope}
        </Text>
      </LabeledBlock>
      <LabeledBlock label={t("strategy.rationale")} text={item.rationale} language={language} />
      {item.publicationWarning !== null && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          title={t("strategy.publicationWarning")}
          message={item.publicationWarning}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  form: { flexShrink: 1 },
});
