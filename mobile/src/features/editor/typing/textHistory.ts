/** Undo and redo for one text. A word, or a run of deletions, is one step. */

const STEP_TIMEOUT_MS = 1_000;
const MAX_STEP_COUNT = 200;
const WORD_DELIMITER = /[\s，。、；：]/;

export interface TextHistory {
  past: string[];
  text: string;
  future: string[];
  /** Set while the next keystroke can join the current step. */
  lastKeystroke?: { time: number; isDeletion: boolean };
}

export function createHistory(text: string): TextHistory {
  return { past: [], text, future: [] };
}

/** The index in `text` at which its difference from `previousText` ends. */
export function findChangeEnd(previousText: string, text: string): number {
  const sharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return text.length - suffixLength;
}

export function recordStep(history: TextHistory, text: string): TextHistory {
  return { past: [...history.past, history.text].slice(-MAX_STEP_COUNT), text, future: [] };
}

export function recordKeystroke(history: TextHistory, text: string, time: number): TextHistory {
  const isDeletion = text.length < history.text.length;
  const previous = history.lastKeystroke;
  const joinsStep = previous?.isDeletion === isDeletion && time - previous.time < STEP_TIMEOUT_MS;
  const endsWord =
    !isDeletion && WORD_DELIMITER.test(text.charAt(findChangeEnd(history.text, text) - 1));
  return {
    ...(joinsStep ? { ...history, text } : recordStep(history, text)),
    lastKeystroke: endsWord ? undefined : { time, isDeletion },
  };
}

export function undoStep({ past, text, future }: TextHistory): TextHistory {
  const previousText = past.at(-1);
  if (previousText === undefined) return { past, text, future };
  return { past: past.slice(0, -1), text: previousText, future: [text, ...future] };
}

export function redoStep({ past, text, future }: TextHistory): TextHistory {
  const [nextText] = future;
  if (nextText === undefined) return { past, text, future };
  return { past: [...past, text], text: nextText, future: future.slice(1) };
}
