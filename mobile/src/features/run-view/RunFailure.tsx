import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Run } from "@/core/api/runs";
import { CostConfirmationSheet, openRerunForm, RunButton, RunHeader } from "@/features/runs";
import {
  Column,
  EmptyState,
  Notice,
  Screen,
  ScrollBody,
  Text,
  TextButton,
  useSheet,
} from "@/shared/components";
import { DisconnectedFigure } from "@/shared/figures";
import { formatSignedNumber } from "@/shared/format";

export function RunFailure({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const confirmationSheet = useSheet();
  const { projectId, input, attachmentIds, outputLanguage, cost } = run;
  return (
    <Screen
      header={<RunHeader run={run} />}
      footer={<RunButton label={t("runs.runAgain")} cost={cost} onPress={confirmationSheet.open} />}
    >
      <ScrollBody>
        <EmptyState
          figure={<DisconnectedFigure />}
          title={t(`runs.tools.${run.tool}.failed`)}
          message={t("runs.failure.message", {
            cause: t(`runs.failure.causes.${run.error ?? "internal_error"}`),
          })}
        >
          <Column style={{ alignSelf: "stretch" }}>
            <Notice
              tone="success"
              icon={RotateCcw}
              title={t("runs.failure.refunded")}
              trailing={
                <Text variant="numeric" color="success">
                  {formatSignedNumber(cost)}
                </Text>
              }
            />
          </Column>
          <TextButton label={t("runs.failure.changeInput")} onPress={() => openRerunForm(run)} />
        </EmptyState>
      </ScrollBody>
      <CostConfirmationSheet
        controller={confirmationSheet}
        newRun={{ projectId, input, attachmentIds, outputLanguage, expectedCost: cost }}
      />
    </Screen>
  );
}
