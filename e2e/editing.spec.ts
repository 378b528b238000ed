import type { Page } from "@playwright/test";

import { RemoteDraft } from "./support/remoteDraft";
import { expect, test as base } from "./support/fixtures";

const OWN_TEXT = "The folding arm of claim 1, wherein the boom is hollow.";
const OTHER_TEXT = "The folding arm of claim 1, wherein the boom is solid.";

const test = base.extend<{ draft: RemoteDraft }>({
  draft: async ({ page, account, sample }, provide) => {
    const draft = new RemoteDraft(account, await account.finishRun(sample.draftingInput));
    await page.goto(draft.runPath);
    await provide(draft);
  },
});

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name }).click();
}

async function chooseClaimAction(page: Page, number: number, action: string): Promise<void> {
  await pressButton(page, new RegExp(`^Claim ${number} `));
  await page.getByRole("dialog").getByRole("button", { name: action }).click();
}

async function editClaim(page: Page, number: number, text: string): Promise<void> {
  await chooseClaimAction(page, number, "Edit text");
  await page.getByRole("textbox").fill(text);
  await pressButton(page, "Done");
}

test("findings follow the text in the editor", async ({ page, draft }) => {
  await chooseClaimAction(page, 3, "Edit text");
  await page.getByRole("textbox").fill("The folding arm of claim 1, wherein the spring is flat.");
  await expect(page.getByText("“the spring” is never introduced")).toBeVisible();

  await pressButton(page, "Undo");

  await expect(page.getByText("No findings in this claim")).toBeVisible();
  expect(await draft.getClaimText("claim-3")).toContain("further comprising a spring");
});

test("a dependent claim is written from its opening words and a term chip", async ({
  page,
  draft,
}) => {
  await chooseClaimAction(page, 4, "Add a dependent claim");
  await expect(page.getByRole("textbox", { name: "Claim 5" })).toBeFocused();
  await page.keyboard.type("the boom carries the Ha");
  await pressButton(page, "Insert the Hall sensor");

  await expect
    .poll(async () => (await draft.getBody()).claims[4]?.text)
    .toBe("The folding arm of claim 4, wherein the boom carries the Hall sensor.");
});

test("an autosave does not interrupt CJK composition", async ({ page, context, draft }) => {
  const session = await context.newCDPSession(page);
  await chooseClaimAction(page, 2, "Edit text");
  await page.getByRole("textbox").fill("");
  await session.send("Input.imeSetComposition", {
    text: "ぜんき",
    selectionStart: 3,
    selectionEnd: 3,
  });
  await expect.poll(() => draft.getClaimText("claim-2")).toBe("ぜんき");
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();

  await session.send("Input.insertText", { text: "前記" });

  await expect.poll(() => draft.getClaimText("claim-2")).toBe("前記");
});

test("an added claim can be undone after typing into it", async ({ page, draft }) => {
  await pressButton(page, "Add an independent claim");
  await page.getByRole("textbox", { name: "Claim 13" }).fill("A drone comprising an arm.");
  await pressButton(page, "Done");
  await expect(page.getByRole("textbox")).toBeHidden();

  await pressButton(page, "Undo");

  await expect.poll(async () => (await draft.getBody()).claims.length).toBe(12);
});

test("written support is shown in the description", async ({ page, draft }) => {
  await chooseClaimAction(page, 2, "Write a paragraph for it");
  await pressButton(page, "Suggest wording");
  await pressButton(page, "Add this paragraph");

  await expect(
    page.getByRole("button", { name: /tapered bore\. This arrangement/ }),
  ).toBeInViewport();
  expect(await draft.getClaimText("claim-2")).toMatch(/tapered bore\.$/);
});

test("deleting a claim with its dependents can be undone", async ({ page, draft }) => {
  const original = await draft.getBody();
  await chooseClaimAction(page, 3, "Delete claim");
  await page.getByRole("radio", { name: "Delete them too" }).click();
  await pressButton(page, "Delete 3 claims");
  await expect(page.getByText(/^9 claims/)).toBeVisible();

  await pressButton(page, "Undo");

  await expect.poll(() => draft.getBody()).toEqual(original);
});

test("a moved claim keeps its dependents", async ({ page, draft }) => {
  await chooseClaimAction(page, 3, "Move");
  await pressButton(page, "Before claim 2");

  await expect.poll(() => draft.getClaimText("claim-6")).toContain("of claim 2,");
});

test("a term is replaced at the selected matches", async ({ page, draft }) => {
  await pressButton(page, "More actions");
  await pressButton(page, "Replace a term");
  await page.getByRole("textbox", { name: "Find" }).fill("spring");
  await page.getByRole("textbox", { name: "Replace with" }).fill("elastic member");
  await page.getByRole("checkbox", { name: /^Abstract/ }).click();
  await pressButton(page, /^Replace \d+ matches/);

  await expect.poll(() => draft.getClaimText("claim-3")).toContain("comprising an elastic member");
  expect((await draft.getBody()).abstract.text).toContain("a spring");
});

test("an accepted rewrite keeps its AI addition marked", async ({ page, draft }) => {
  await chooseClaimAction(page, 3, "Rewrite with AI");
  await page.getByRole("radio", { name: "Narrow" }).click();
  await pressButton(page, "Suggest wording");
  await pressButton(page, "Use this wording");

  await expect(
    page.getByRole("button", { name: /^Claim 3 .*Not in your description/ }),
  ).toBeVisible();
  expect(await draft.getClaimText("claim-3")).toContain("a detent");
});

test("the AI original is restored from Changes", async ({ page, draft }) => {
  const original = await draft.getBody();
  await editClaim(page, 2, OWN_TEXT);
  await pressButton(page, "More actions");
  await pressButton(page, /^Changes/);
  await pressButton(page, "Restore the AI original");
  await pressButton(page, /^Restore$/);

  await expect(page.getByText("Earlier version restored")).toBeVisible();
  expect(await draft.getBody()).toEqual(original);
});

test.describe("an offline edit", () => {
  test.beforeEach(async ({ page, draft, setOffline }) => {
    await expect(page.getByText(await draft.getClaimText("claim-2"))).toBeVisible();
    await setOffline(true);
  });

  test("cites the same claim after another device renumbered", async ({
    page,
    draft,
    setOffline,
  }) => {
    await editClaim(page, 4, "The folding arm of claim 3, wherein the spring is flat.");
    await draft.deleteClaim("claim-2");

    await setOffline(false);

    await expect
      .poll(() => draft.getClaimText("claim-4"))
      .toBe("The folding arm of claim 2, wherein the spring is flat.");
  });

  test("is shown beside another device's edit, and can replace it", async ({
    page,
    draft,
    setOffline,
  }) => {
    await editClaim(page, 2, OWN_TEXT);
    await draft.setClaimText("claim-2", OTHER_TEXT);
    await setOffline(false);

    await pressButton(page, "Review");
    await expect(page.getByRole("dialog").getByText(OWN_TEXT)).toBeVisible();
    await expect(page.getByRole("dialog").getByText(OTHER_TEXT)).toBeVisible();
    await pressButton(page, "Keep this device’s text");

    await expect.poll(() => draft.getClaimText("claim-2")).toBe(OWN_TEXT);
  });

  test("is added back after another device deleted its claim", async ({
    page,
    draft,
    setOffline,
  }) => {
    await editClaim(page, 4, OWN_TEXT);
    await draft.deleteClaim("claim-4");
    await setOffline(false);

    await pressButton(page, "Review");
    await pressButton(page, "Add it back with my text");

    await expect
      .poll(async () => (await draft.getBody()).claims.map(({ text }) => text))
      .toContain(OWN_TEXT);
  });
});
