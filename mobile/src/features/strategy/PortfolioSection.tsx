import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";
import { createStyles, spacing } from "@/core/theme";
import { Card, Column, Note, Row, SectionTitle, Text } from "@/shared/components";

import { PortfolioItemRow, type PortfolioLayer } from "./PortfolioItemRow";

interface PortfolioSectionProps {
  portfolio: Schemas["Portfolio"];
  language: Language;
}

/** Draws the portfolio as nested frames, with the core filing innermost. */
export function PortfolioSection({ portfolio, language }: PortfolioSectionProps): ReactNode {
  const { t } = useTranslation();
  const { core, surrounding, defensive } = portfolio;
  const filings = [core, ...surrounding, ...defensive].filter((item) => !item.publicationWarning);
  const warning = defensive.find((item) => item.publicationWarning)?.publicationWarning;
  return (
    <>
      <SectionTitle
        title={t("strategy.portfolio")}
        detail={t("strategy.filingCount", { count: filings.length })}
      />
      <Column gap="md">
        <LayerFrame layer="defensive" items={defensive} language={language}>
          <LayerFrame layer="surrounding" items={surrounding} language={language}>
            <LayerFrame layer="core" items={[core]} language={language} />
          </LayerFrame>
        </LayerFrame>
        {!!warning && <Note icon={TriangleAlert} text={warning} />}
      </Column>
    </>
  );
}

interface LayerFrameProps {
  layer: PortfolioLayer;
  items: Schemas["PortfolioItem"][];
  language: Language;
  /** The next layer inward. It precedes `items`, so that the core filing is read first. */
  children?: ReactNode;
}

function LayerFrame({ layer, items, language, children }: LayerFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={[styles.frame, styles[layer]]}>
      {children}
      <View>
        <Row gap="xs" justify="space-between" wrap>
          <Text role="heading" variant="label" color={layer === "core" ? "accent" : "textMuted"}>
            {t(`strategy.layers.${layer}.name`)}
          </Text>
          <Text variant="footnote" color="textMuted">
            {t(`strategy.layers.${layer}.purpose`)}
          </Text>
        </Row>
        {items.map((item, index) => (
          <PortfolioItemRow key={index} item={item} layer={layer} language={language} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { padding: spacing.md, paddingBottom: spacing.sm, gap: spacing.md },
  core: { borderColor: colors.text },
  surrounding: { backgroundColor: colors.background },
  defensive: { backgroundColor: colors.surfaceMuted },
}));
