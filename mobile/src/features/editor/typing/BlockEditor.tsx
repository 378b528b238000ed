import { type ReactNode, useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import type { Schemas } from "@/core/api";
import type { Document } from "@/core/api/documents";
import { createStyles, getTextStyle, spacing, useInputColors } from "@/core/theme";
import { Screen, ScrollBody } from "@/shared/components";

import { getBlockLabel } from "../blocks";
import { useSaveStatus } from "../sync/hooks";
import type { PendingEdit, TextEdit } from "../sync/pendingEdit";
import { BlockContext } from "./BlockContext";
import { BlockFindings } from "./BlockFindings";
import { EditorHeader } from "./EditorHeader";
import { EditorNotice } from "./EditorNotice";
import { EditorToolbar } from "./EditorToolbar";
import { listBlockTerms } from "./termInsertion";
import { useEditorText } from "./useEditorText";

interface BlockEditorProps {
  document: Document;
  initialEdit: TextEdit;
  initialSelection: Schemas["TextRange"];
  pendingEdit: PendingEdit | undefined;
  onChange: (text: string, previousText: string) => void;
  onReload: () => void;
}

export function BlockEditor({
  document,
  initialEdit,
  initialSelection,
  pendingEdit,
  onChange,
  onReload,
}: BlockEditorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputColors = useInputColors();
  const { blockId, blockKind, baseClaimIds } = initialEdit;
  const { language } = document.body;
  // Like the text, the title keeps the numbering with which the editor opened.
  const [title] = useState(() => getBlockLabel(document, blockId));
  const status = useSaveStatus(pendingEdit);
  const editorText = useEditorText({
    initialText: initialEdit.text,
    initialSelection,
    language,
    onChange,
  });
  const terms = useMemo(() => listBlockTerms(document, blockId), [document, blockId]);

  const input = useRef<TextInput>(null);
  const { selectRange } = editorText;
  const showRange = useCallback(
    (range: Schemas["TextRange"]) => {
      input.current?.focus();
      selectRange(range);
    },
    [selectRange],
  );

  const tool = document.kind === "draft" ? "drafting" : "translation";
  return (
    <Screen
      header={<EditorHeader title={title} status={status} tool={tool} />}
      footer={<EditorToolbar editorText={editorText} terms={terms} language={language} />}
      isFooterFlush
    >
      <EditorNotice
        document={document}
        edit={{ ...initialEdit, text: editorText.history.text }}
        pendingEdit={pendingEdit}
        status={status}
        onReload={onReload}
      />
      <ScrollBody style={styles.body}>
        <BlockContext document={document} blockId={blockId} claimIds={baseClaimIds} />
        <TextInput
          ref={input}
          {...editorText.inputProps}
          aria-label={title}
          accessibilityLanguage={language}
          autoFocus
          autoCapitalize={blockKind === "claim" ? "none" : "sentences"}
          multiline
          scrollEnabled={false}
          maxFontSizeMultiplier={2}
          placeholder={t(blockKind === "claim" ? "editor.claimPlaceholder" : "editor.placeholder")}
          {...inputColors}
          style={[getTextStyle("document", language), styles.input]}
        />
        <BlockFindings
          document={document}
          blockId={blockId}
          status={status}
          onShowRange={showRange}
        />
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  body: { paddingTop: 14, gap: spacing.md },
  input: {
    minHeight: 87,
    padding: 0,
    fontSize: 19,
    lineHeight: 29,
    textAlignVertical: "top",
    color: colors.text,
  },
}));
