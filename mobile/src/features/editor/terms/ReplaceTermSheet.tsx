import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import type { DraftDocument } from "@/core/api/documents";
import { spacing } from "@/core/theme";
import {
  Button,
  Column,
  DisabledReason,
  InlineError,
  Row,
  SectionFallback,
  SectionTitle,
  Sheet,
  type SheetController,
  TextField,
  useOfflineReason,
} from "@/shared/components";

import { useOperationMutation } from "../sync/operations";
import { TermChip } from "./TermChip";
import { TermMatchList } from "./TermMatchList";
import { useTermReplacement } from "./useTermReplacement";

// Keeps the inputs from moving as the number of matches changes.
const PREVIEW_HEIGHT_RATIO = 0.62;

interface ReplaceTermSheetProps {
  controller: SheetController;
  document: DraftDocument;
}

export function ReplaceTermSheet({ controller, document }: ReplaceTermSheetProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const offlineReason = useOfflineReason();
  const [termInput, setTermInput] = useState("");
  const [replacementInput, setReplacementInput] = useState("");
  const term = termInput.trim();
  const replacement = replacementInput.trim();
  const { query, isSelected, toggleMatch, selectedIds, isCurrent } = useTermReplacement(
    document,
    term,
    replacement,
    controller.isOpen,
  );
  const mutation = useOperationMutation(document);
  const { terms, language } = document.body;
  const count = term ? selectedIds.length : 0;

  function getDisabledReason(): string | undefined {
    if (offlineReason) return offlineReason;
    if (!term || !replacement || term === replacement) return t("editor.replace.needsTerms");
    return query.data?.items.length && count === 0 ? t("editor.replace.needsSelection") : undefined;
  }

  function replaceMatches(): void {
    const clearInputs = (): void => {
      setTermInput("");
      setReplacementInput("");
    };
    mutation.mutate(
      { type: "replace_term", term, replacement, matchIds: selectedIds },
      { onSuccess: () => controller.closeThen(clearInputs) },
    );
  }

  const header = (
    <Row gap="lg" align="flex-end">
      <Column fill>
        <TextField
          label={t("editor.replace.find")}
          value={termInput}
          onChangeText={setTermInput}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Column>
      <Column fill>
        <TextField
          label={t("editor.replace.replaceWith")}
          value={replacementInput}
          onChangeText={setReplacementInput}
          autoCapitalize="none"
        />
      </Column>
    </Row>
  );
  const footer = (
    <>
      <InlineError error={mutation.error} />
      <DisabledReason reason={getDisabledReason()} />
      <Button
        label={
          count > 0 ? t("editor.replace.confirmCount", { count }) : t("editor.replace.confirm")
        }
        disabled={!!getDisabledReason() || count === 0 || !isCurrent}
        isLoading={mutation.isPending}
        onPress={replaceMatches}
      />
    </>
  );
  return (
    <Sheet
      controller={controller}
      title={t("editor.replace.title")}
      header={header}
      footer={footer}
      isLocked={mutation.isPending}
    >
      <Column style={{ minHeight: PREVIEW_HEIGHT_RATIO * height }}>
        {!term && terms.length > 0 && (
          <>
            <SectionTitle title={t("editor.replace.terms")} />
            <Row wrap style={{ columnGap: spacing.sm }}>
              {[...new Set(terms.map(({ name }) => name))].map((name) => (
                <TermChip
                  key={name}
                  term={name}
                  language={language}
                  onPress={() => setTermInput(name)}
                />
              ))}
            </Row>
          </>
        )}
        {!!term && !query.data && <SectionFallback query={query} />}
        {!!term && query.data && (
          <TermMatchList
            document={document}
            matches={query.data.items}
            showsReplacement={!!replacement}
            isSelected={isSelected}
            onToggle={toggleMatch}
          />
        )}
      </Column>
    </Sheet>
  );
}
