import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Run } from "@/core/api/runs";
import {
  DocumentStatusBar,
  ReplaceTermSheet,
  StatusRow,
  useDocumentMenuItems,
  useDocumentQuery,
} from "@/features/editor";
import { ResultScreen, TOOL_ICONS } from "@/features/runs";
import { QueryFallback, Skeleton, useSheet } from "@/shared/components";
import { getErrorMessage } from "@/shared/errorMessage";

import { DraftView } from "./DraftView";
import { useToolMenuItems } from "./useToolMenuItems";

export function DraftingResult({ run }: { run: Run }): ReactNode {
  const query = useDocumentQuery(run.documentId ?? "");
  const { hasUnsyncedEdits } = query;
  const document = query.data?.kind === "draft" ? query.data : undefined;
  const editSheet = useSheet();
  const replaceTermSheet = useSheet();
  const documentMenuItems = useDocumentMenuItems(document, replaceTermSheet.open);
  const toolMenu = useToolMenuItems(run, document, hasUnsyncedEdits);
  return (
    <ResultScreen
      run={run}
      menuItems={[...documentMenuItems, ...toolMenu.items]}
      document={document && { version: document.version, hasUnsyncedEdits, onEdit: editSheet.open }}
    >
      {document ? (
        <>
          <DraftView
            run={run}
            document={document}
            hasUnsyncedEdits={hasUnsyncedEdits}
            editSheet={editSheet}
            onRefresh={query.refetch}
          />
          <ReplaceTermSheet controller={replaceTermSheet} document={document} />
          <TextRequestStatus {...toolMenu.textRequest} />
          <DocumentStatusBar document={document} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton shape="paragraphs" />} />
      )}
    </ResultScreen>
  );
}

function TextRequestStatus({
  isPending,
  error,
}: {
  isPending: boolean;
  error: unknown;
}): ReactNode {
  const { t } = useTranslation();
  if (error) return <StatusRow isAlert icon={CircleAlert} message={getErrorMessage(error)} />;
  return (
    isPending && (
      <StatusRow icon={TOOL_ICONS.translation} message={t("drafting.menu.preparingText")} />
    )
  );
}
