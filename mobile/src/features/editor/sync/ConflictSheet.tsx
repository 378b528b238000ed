import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Document } from "@/core/api/documents";
import type { Language } from "@/core/i18n";
import {
  Button,
  Card,
  DisabledReason,
  InlineError,
  MarkedText,
  Row,
  SectionFallback,
  SectionTitle,
  Sheet,
  type SheetController,
  Text,
  useOfflineReason,
} from "@/shared/components";

import { getBlockLabel } from "../blocks";
import { listDifferenceRanges } from "../changes/redline";
import { useLastDefined } from "../useLastDefined";
import {
  type ConflictChoice,
  type ConflictPreview,
  useConflictPreviewQuery,
  useResolveConflictMutation,
} from "./conflicts";
import type { PendingEdit } from "./pendingEdit";

interface ConflictSheetProps {
  controller: SheetController;
  document: Document;
  edit: PendingEdit | undefined;
  /** Runs after the sheet has closed. */
  onResolved?: () => void;
}

export function ConflictSheet(props: ConflictSheetProps): ReactNode {
  // Resolving removes the edit while the sheet is still closing.
  const edit = useLastDefined(props.edit);
  return edit && <ConflictChoiceSheet {...props} edit={edit} />;
}

function getConflictCause({
  currentText,
  citesDeletedClaim,
}: ConflictPreview): "deleted" | "citedClaimDeleted" | "changed" {
  if (currentText === null) return "deleted";
  return citesDeletedClaim ? "citedClaimDeleted" : "changed";
}

function ConflictChoiceSheet({
  controller,
  document,
  edit,
  onResolved,
}: ConflictSheetProps & { edit: PendingEdit }): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const query = useConflictPreviewQuery(edit, controller.isOpen);
  const mutation = useResolveConflictMutation(edit);
  const preview = query.data;
  const { language } = document.body;
  const ownText = preview?.ownText ?? edit.text;
  const currentText = preview?.currentText ?? null;

  const renderChoice = (
    choice: ConflictChoice,
    label: string,
    variant: "primary" | "secondary",
  ): ReactNode =>
    preview && (
      <Button
        label={label}
        variant={variant}
        isCompact={variant === "secondary"}
        isLoading={mutation.isPending && mutation.variables.choice === choice}
        disabled={!!offlineReason || (mutation.isPending && mutation.variables.choice !== choice)}
        onPress={() =>
          mutation.mutate(
            { choice, preview },
            { onSuccess: () => controller.closeThen(() => onResolved?.()) },
          )
        }
        style={{ flexGrow: 1 }}
      />
    );
  const choices =
    currentText === null ? (
      <>
        {renderChoice("insert", t("editor.conflict.addBack"), "primary")}
        {renderChoice("discard", t("editor.conflict.discardMine"), "secondary")}
      </>
    ) : (
      <>
        {renderChoice("overwrite", t("editor.conflict.keepMine"), "primary")}
        <Row gap="sm" wrap>
          {renderChoice("discard", t("editor.conflict.keepOther"), "secondary")}
          {["claim", "paragraph"].includes(edit.blockKind) &&
            renderChoice("insert", t("editor.conflict.keepBoth"), "secondary")}
        </Row>
      </>
    );
  const footer = (
    <>
      <InlineError error={mutation.error} />
      {choices}
      <DisabledReason reason={offlineReason} />
    </>
  );

  return (
    <Sheet
      controller={controller}
      title={getBlockLabel(document, edit.blockId)}
      footer={preview && footer}
      isLocked={mutation.isPending}
    >
      {preview && (
        <Text color="textSecondary">
          {t(`editor.conflict.causes.${getConflictCause(preview)}`)}
        </Text>
      )}
      <Version
        title={t("editor.conflict.mine")}
        text={ownText}
        otherText={currentText ?? ownText}
        language={language}
      />
      {currentText !== null && (
        <Version
          title={t("editor.conflict.other")}
          text={currentText}
          otherText={ownText}
          language={language}
        />
      )}
      {!preview && <SectionFallback query={query} />}
    </Sheet>
  );
}

interface VersionProps {
  title: string;
  text: string;
  /** What `text` has and `otherText` lacks is marked. */
  otherText: string;
  language: Language;
}

function Version({ title, text, otherText, language }: VersionProps): ReactNode {
  const marks = listDifferenceRanges(otherText, text, language).map((range) => ({
    ...range,
    tone: "warning" as const,
  }));
  return (
    <>
      <SectionTitle title={title} />
      <Card>
        <MarkedText selectable variant="excerpt" text={text} marks={marks} language={language} />
      </Card>
    </>
  );
}
