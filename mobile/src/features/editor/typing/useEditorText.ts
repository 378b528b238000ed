import { useCallback, useRef, useState } from "react";
import type { TextInputProps } from "react-native";

import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";

import { insertTerm } from "./termInsertion";
import {
  createHistory,
  findChangeEnd,
  recordKeystroke,
  recordStep,
  redoStep,
  type TextHistory,
  undoStep,
} from "./textHistory";

type TextRange = Schemas["TextRange"];

export interface EditorText {
  history: TextHistory;
  selection: TextRange;
  inputProps: Pick<TextInputProps, "value" | "selection" | "onChangeText" | "onSelectionChange">;
  selectRange: (range: TextRange) => void;
  insertTerm: (term: string) => void;
  undoStep: () => void;
  redoStep: () => void;
}

interface EditorTextOptions {
  initialText: string;
  initialSelection: TextRange;
  language: Language;
  onChange: (text: string, previousText: string) => void;
}

/** The editor's text, history and selection. */
export function useEditorText({
  initialText,
  initialSelection,
  language,
  onChange,
}: EditorTextOptions): EditorText {
  const [history, setHistory] = useState(() => createHistory(initialText));
  // Two keystrokes can arrive before a render, and the second must build on the first.
  const latestHistory = useRef(history);
  // The input's selection is controlled only after the editor moves it: doing so while the user
  // types would break CJK composition.
  const [selection, setSelection] = useState({ range: initialSelection, isControlled: true });

  const selectRange = useCallback(
    (range: TextRange) => setSelection({ range, isControlled: true }),
    [],
  );

  function changeHistory(nextHistory: TextHistory): void {
    onChange(nextHistory.text, latestHistory.current.text);
    latestHistory.current = nextHistory;
    setHistory(nextHistory);
  }

  function replaceText(
    nextHistory: TextHistory,
    caret = findChangeEnd(latestHistory.current.text, nextHistory.text),
  ): void {
    changeHistory(nextHistory);
    selectRange({ start: caret, end: caret });
  }

  function handleChangeText(text: string): void {
    const caret = findChangeEnd(latestHistory.current.text, text);
    changeHistory(recordKeystroke(latestHistory.current, text, Date.now()));
    setSelection((current) =>
      current.isControlled ? { range: { start: caret, end: caret }, isControlled: false } : current,
    );
  }

  return {
    history,
    selection: selection.range,
    inputProps: {
      value: history.text,
      selection: selection.isControlled ? selection.range : undefined,
      onChangeText: handleChangeText,
      onSelectionChange: (event) =>
        setSelection({ range: event.nativeEvent.selection, isControlled: false }),
    },
    selectRange,
    insertTerm: (term) => {
      const { text, caret } = insertTerm(
        latestHistory.current.text,
        selection.range,
        term,
        language,
      );
      replaceText(recordStep(latestHistory.current, text), caret);
    },
    undoStep: () => replaceText(undoStep(latestHistory.current)),
    redoStep: () => replaceText(redoStep(latestHistory.current)),
  };
}
