import Redo2 from "lucide-react-native/icons/redo-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import type { Language } from "@/core/i18n";
import { MAX_COLUMN_WIDTH, spacing } from "@/core/theme";
import { IconButton, Row } from "@/shared/components";

import { TermChip } from "../terms/TermChip";
import { rankTerms } from "./termInsertion";
import type { EditorText } from "./useEditorText";

// Typing the start of any other term brings it to the front.
const MAX_CHIP_COUNT = 24;

interface EditorToolbarProps {
  editorText: EditorText;
  terms: string[];
  language: Language;
}

export function EditorToolbar({ editorText, terms, language }: EditorToolbarProps): ReactNode {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const { history, selection, undoStep, redoStep, insertTerm } = editorText;
  const rankedTerms = rankTerms(terms, history.text.slice(0, selection.start)).slice(
    0,
    MAX_CHIP_COUNT,
  );
  const [firstTerm] = rankedTerms;
  useEffect(() => {
    scrollView.current?.scrollTo({ x: 0, animated: false });
  }, [firstTerm]);

  return (
    <Row style={styles.toolbar}>
      <IconButton
        icon={Undo2}
        size={20}
        label={t("editor.undo")}
        disabled={history.past.length === 0}
        onPress={undoStep}
      />
      <IconButton
        icon={Redo2}
        size={20}
        label={t("editor.redo")}
        disabled={history.future.length === 0}
        onPress={redoStep}
      />
      <ScrollView
        ref={scrollView}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {rankedTerms.map((term) => (
          <TermChip
            key={term}
            term={term}
            label={t("editor.insertTerm", { term })}
            language={language}
            onPress={() => insertTerm(term)}
          />
        ))}
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: "center",
    paddingLeft: spacing.xs,
  },
  chips: { gap: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.page },
});
