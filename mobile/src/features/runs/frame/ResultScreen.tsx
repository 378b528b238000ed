import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import PenLine from "lucide-react-native/icons/pen-line";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Run } from "@/core/api/runs";
import { spacing } from "@/core/theme";
import {
  Button,
  DisabledReason,
  IconButton,
  InlineError,
  type MenuItem,
  Row,
  Screen,
  Text,
  useOfflineReason,
  useSheet,
} from "@/shared/components";
import { formatDate } from "@/shared/format";
import { joinDetails } from "@/shared/text";

import { ExportSheet } from "./ExportSheet";
import { RunHeader } from "./RunHeader";
import { useRunExport } from "./useRunExport";

interface ResultScreenProps {
  run: Run;
  menuItems?: MenuItem[];
  /** For an editable result. */
  document?: { version: number; hasUnsyncedEdits: boolean; onEdit: () => void };
  children: ReactNode;
}

/** The frame of a finished run: header, disclaimer, and the copy, export and edit actions. */
export function ResultScreen({ run, menuItems, document, children }: ResultScreenProps): ReactNode {
  const { t } = useTranslation();
  const exportSheet = useSheet();
  const offlineReason = useOfflineReason();
  const { mutation, isTextCached, hasCopied } = useRunExport(run, document?.version ?? 0);
  // The server builds every export, so it would lack an edit that has not reached it yet.
  const unsyncedReason = document?.hasUnsyncedEdits ? t("runs.export.unsynced") : undefined;
  const textDisabledReason = unsyncedReason ?? (isTextCached ? undefined : offlineReason);
  const isCopying = mutation.isPending && mutation.variables === "copy";

  const footer = (
    <>
      <InlineError error={mutation.error} />
      {!!offlineReason && <DisabledReason reason={textDisabledReason} />}
      <Row gap="sm" align="stretch" wrap>
        <Button
          variant="secondary"
          isCompact
          icon={hasCopied ? Check : Copy}
          label={hasCopied ? t("common.copied") : t("common.copy")}
          isLoading={isCopying}
          disabled={!!textDisabledReason}
          onPress={() => mutation.mutate("copy")}
          style={styles.action}
        />
        <Button
          variant="secondary"
          isCompact
          icon={Download}
          label={t("runs.export.title")}
          isLoading={mutation.isPending && !isCopying}
          onPress={exportSheet.open}
          style={styles.action}
        />
        {document && (
          <Button
            isCompact
            icon={PenLine}
            label={t("common.edit")}
            onPress={document.onEdit}
            style={styles.primaryAction}
          />
        )}
      </Row>
    </>
  );
  const shareButton = (
    <IconButton
      icon={Share}
      label={t("common.share")}
      disabled={!!textDisabledReason}
      onPress={() => mutation.mutate("share")}
    />
  );
  return (
    <Screen
      header={<RunHeader run={run} menuItems={menuItems} action={shareButton} />}
      footer={footer}
    >
      {children}
      <ExportSheet
        controller={exportSheet}
        run={run}
        onExport={mutation.mutate}
        fileDisabledReason={unsyncedReason ?? offlineReason}
        textDisabledReason={textDisabledReason}
      />
    </Screen>
  );
}

/** The last line of every result: which model wrote it, and when. */
export function ModelAttribution({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="footnote" color="textMuted" align="center" style={styles.attribution}>
      {joinDetails(t("runs.writtenBy", { model: run.modelName }), formatDate(run.createdAt))}
    </Text>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
  primaryAction: { flexGrow: 3, paddingHorizontal: spacing.sm },
  attribution: { marginTop: spacing.xl },
});
