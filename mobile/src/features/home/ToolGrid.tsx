import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Tool } from "@/core/api/runs";
import { useClientConfig } from "@/core/config/clientConfig";
import { createStyles, spacing } from "@/core/theme";
import { openToolForm, TOOL_ICONS, ToolCost } from "@/features/runs";
import { Column, Icon, Row, Tag, Text, Touchable } from "@/shared/components";
import { FoldingArmFigure } from "@/shared/figures";

const HALF_WIDTH_TOOLS: Tool[] = ["discovery", "strategy", "mock_exam", "fto"];

export function ToolGrid(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { toolCosts, translationCharactersPerCredit } = useClientConfig();
  return (
    <View>
      <Touchable
        onPress={() => openToolForm("drafting")}
        style={[styles.tile, styles.draftingTile]}
      >
        <Column gap="xs" style={styles.draftingText}>
          <Text variant="title">{t("runs.tools.drafting.title")}</Text>
          <Text variant="caption" color="textSecondary" style={styles.draftingSummary}>
            {t("runs.tools.drafting.summary")}
          </Text>
          <Tag tone="accent" label={t("common.credits", { count: toolCosts.drafting })} />
        </Column>
        <Column fill>
          <FoldingArmFigure hasLabels={false} />
        </Column>
      </Touchable>
      <View style={styles.grid}>
        {HALF_WIDTH_TOOLS.map((tool) => (
          <Touchable
            key={tool}
            onPress={() => openToolForm(tool)}
            style={[styles.tile, styles.halfTile]}
          >
            <Icon icon={TOOL_ICONS[tool]} />
            <TileText
              title={t(`runs.tools.${tool}.title`)}
              summary={t(`runs.tools.${tool}.summary`)}
            />
            <View style={styles.cornerCost}>
              <ToolCost tool={tool} />
            </View>
          </Touchable>
        ))}
        <Touchable
          onPress={() => openToolForm("translation")}
          style={[styles.tile, styles.fullTile]}
        >
          <Row gap="md">
            <Icon icon={TOOL_ICONS.translation} />
            <Column fill>
              <TileText
                title={t("runs.tools.translation.title")}
                summary={t("home.translationRate", { characters: translationCharactersPerCredit })}
              />
            </Column>
            <ToolCost tool="translation" />
          </Row>
        </Touchable>
      </View>
    </View>
  );
}

function TileText({ title, summary }: { title: string; summary: string }): ReactNode {
  return (
    <View>
      <Text isBold>{title}</Text>
      <Text variant="caption" color="textMuted">
        {summary}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  draftingTile: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.text,
  },
  draftingText: { width: "50%", minWidth: 152 },
  draftingSummary: { marginBottom: 6 },
  grid: { flexDirection: "row", flexWrap: "wrap", borderLeftWidth: 1, borderColor: colors.border },
  halfTile: { flexGrow: 1, flexBasis: "40%", gap: spacing.sm },
  fullTile: { width: "100%" },
  cornerCost: { position: "absolute", top: 15, right: 14 },
}));
