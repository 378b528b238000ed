import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { expect, test as base } from "./fixtures";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");

// These rules test how react-native-web scrolls and titles a page, which no phone uses.
const BROWSER_ONLY_RULES = ["scrollable-region-focusable", "document-title"];

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

export const test = base.extend<{ captureScreen: (name: string) => Promise<void> }>({
  /** Writes screenshots/<variant>/<name>.png, and scans the light and dark variants with axe. */
  captureScreen: async ({ page, context, viewport }, provide, { project }) => {
    const insets = viewport?.width === 390 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await provide(async (name) => {
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
      if (["light", "dark"].includes(project.name)) {
        expect.soft(await listSeriousViolations(page), name).toEqual([]);
      }
    });
  },
});

export async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole("heading", { name, exact: true })
    .evaluate((element) => element.scrollIntoView());
}

export { expect };
