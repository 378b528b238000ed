import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Run } from "@/core/api/runs";
import { i18n } from "@/core/i18n";
import { createStyles, radius, spacing } from "@/core/theme";
import { RunHeader } from "@/features/runs";
import { ProgressBar, Row, Screen, ScrollBody, SelectionMark, Text } from "@/shared/components";
import { FoldingArmFigure } from "@/shared/figures";
import { useElapsedSeconds } from "@/shared/useElapsedSeconds";

import { computeProgressFraction, listStages, type Stage } from "./progress";

export function RunProgress({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title =
    run.status === "queued" ? t("runs.progress.queued") : t(`runs.tools.${run.tool}.running`);
  return (
    <Screen header={<RunHeader run={run} />}>
      <ScrollBody style={styles.body}>
        <View style={styles.figure}>
          <FoldingArmFigure />
        </View>
        <Row gap="md">
          <Text role="heading" variant="title" style={styles.label}>
            {title}
          </Text>
          <ElapsedTime startTime={Date.parse(run.createdAt)} />
        </Row>
        <ProgressBar label={title} fraction={computeProgressFraction(run)} />
        <View>
          {listStages(run.tool).map((stage) => (
            <StageRow key={stage} run={run} stage={stage} />
          ))}
        </View>
        <Text variant="caption" color="textMuted" style={styles.note}>
          {t("runs.progress.reserved", { count: run.cost, project: run.projectTitle })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

function ElapsedTime({ startTime }: { startTime: number }): ReactNode {
  const seconds = useElapsedSeconds(startTime);
  return (
    <Text variant="numericSmall" color="textMuted">
      {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`}
    </Text>
  );
}

function getStageLabel({ input }: Run, stage: Stage): string {
  if (stage !== "claims") return i18n.t(`runs.tools.${input.tool}.stages.${stage}`);
  return i18n.t("runs.progress.claims", {
    count: input.tool === "drafting" ? input.claimCount : 0,
  });
}

function StageRow({ run, stage }: { run: Run; stage: Stage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { progress } = run;
  const stages = listStages(run.tool);
  const isActive = progress?.stage === stage;
  const isDone = !!progress && stages.indexOf(stage) < stages.indexOf(progress.stage);
  return (
    <View
      accessible
      aria-busy={isActive}
      accessibilityHint={isDone ? t("runs.status.done") : undefined}
      style={styles.stage}
    >
      {isActive ? <View style={styles.activeMark} /> : <SelectionMark isSelected={isDone} />}
      <Text
        isBold={isActive}
        color={isActive || isDone ? "text" : "textMuted"}
        style={[styles.label, styles.stageLabel]}
      >
        {getStageLabel(run, stage)}
      </Text>
      {isActive && progress.totalCount > 1 && (
        <Text variant="numericSmall" color="textMuted">
          {t("common.countOfTotal", {
            number: progress.completedCount,
            total: progress.totalCount,
          })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  body: { gap: spacing.md },
  figure: { width: "100%", maxWidth: 310, alignSelf: "center" },
  label: { flex: 1 },
  stage: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  stageLabel: { fontSize: 16 },
  activeMark: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    borderWidth: 6,
    borderColor: colors.accent,
  },
  note: { marginTop: spacing.sm },
}));
