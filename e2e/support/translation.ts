import type { Account, Schemas } from "./account";

/** The sample model has a real translation of this text in every other language. */
export const SAMPLE_SOURCE_TEXT = `1. A folding arm for an unmanned aerial vehicle, comprising: a root section; a boom joined to the root section by a hinge; and a sleeve slidable along the boom to cover the hinge.
2. The folding arm of claim 1, wherein the sleeve has a tapered bore.
[0015] In the locked position, the sleeve 120 covers the hinge 110 and carries the bending load.
[0016] As shown in FIG. 2A, the tapered bore 122 has a half angle of 2 to 5 degrees. The ratio of its largest diameter to its smallest diameter is 1.035.
[0017] A first end of the spring 130 bears on the collar 132, and a second end bears on the sleeve 120. Three prototypes were each folded 10,000 times at -20°C and, unlike the clips of the prior art, developed no play.`;

export function translateText(
  account: Account,
  outputLanguage: Schemas["Language"],
  sourceText = SAMPLE_SOURCE_TEXT,
): Promise<Schemas["RunResponse"]> {
  return account.finishRun(
    { tool: "translation", sourceText, sourceLanguage: "en" },
    { outputLanguage },
  );
}
