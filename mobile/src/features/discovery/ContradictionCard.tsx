import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";
import { spacing } from "@/core/theme";
import { Card, Column, Divider, Icon, Row, Text } from "@/shared/components";

interface ContradictionCardProps {
  contradiction: Schemas["DiscoveryContradiction"];
  language: Language;
}

export function ContradictionCard(props: ContradictionCardProps): ReactNode {
  return (
    <Card variant="emphasized" style={{ gap: spacing.md }}>
      <Row gap="sm">
        <Parameter side="improving" {...props} />
        <Icon icon={ArrowLeftRight} size={20} color="accent" />
        <Parameter side="worsening" {...props} />
      </Row>
      <Divider />
      <Text variant="excerpt" color="textSecondary" language={props.language}>
        {props.contradiction.statement}
      </Text>
    </Card>
  );
}

function Parameter({
  side,
  contradiction,
  language,
}: ContradictionCardProps & { side: "improving" | "worsening" }): ReactNode {
  const { t } = useTranslation();
  const align = side === "improving" ? "left" : "right";
  return (
    <Column accessible gap="xs" fill style={{ alignSelf: "flex-start" }}>
      <Text variant="label" color="textMuted" align={align}>
        {t(`discovery.${side}`)}
      </Text>
      <Text variant="heading" align={align} language={language} maxFontSizeMultiplier={1.4}>
        {contradiction[side].name}
      </Text>
    </Column>
  );
}
