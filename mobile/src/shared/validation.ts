import * as z from "zod/mini";

import { i18n } from "@/core/i18n";

import { countCharacters } from "./text";

interface LengthLimits {
  min?: number;
  max: number;
}

/** A text field's schema. It counts like the server: code points, without surrounding spaces. */
export function createTextSchema({ min = 0, max }: LengthLimits): z.ZodMiniString<string> {
  return z.string().check(
    z.refine((text) => countCharacters(text.trim()) >= min, {
      error: () =>
        min === 1 ? i18n.t("common.required") : i18n.t("common.tooShort", { limit: min }),
    }),
    z.refine((text) => countCharacters(text) <= max, {
      error: () => i18n.t("common.tooLong", { limit: max }),
    }),
  );
}
