import { i18n } from "@/core/i18n";

/** Makes the browser draw text as a phone does: growing inputs, glyphs by language. */
export function applyPreviewStyles(): void {
  const style = document.createElement("style");
  style.textContent =
    "input, textarea { outline: none } textarea { field-sizing: content } :lang(ko) { word-break: keep-all }";
  document.head.append(style);

  const setDocumentLanguage = (language: string): void => {
    document.documentElement.lang = language;
  };
  setDocumentLanguage(i18n.language);
  i18n.on("languageChanged", setDocumentLanguage);
}
