import {
  buildTextFile,
  chooseFile,
  OCR_TIMEOUT_MS,
  renderFile,
  uploadFile,
} from "./support/attachments";
import { expect, test } from "./support/fixtures";

const NOTES = "The sleeve slides over the hinge.";

test("acceptance 10: a denied camera shows guidance, and the file picker still works", async ({
  page,
  context,
  account,
}) => {
  const project = await account.createProject();
  // Chromium denies every permission that is not in the granted list.
  await context.grantPermissions([]);
  await page.goto(`/projects/${project.id}`);
  await page.getByRole("button", { name: "Add attachment" }).click();

  await page.getByRole("button", { name: "Take a photo" }).click();
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();

  await chooseFile(page, "Pick a file", buildTextFile(NOTES));
  await expect(page.getByRole("textbox", { name: "Text we found" })).toHaveValue(NOTES);
  await page.getByRole("button", { name: "Attach to project" }).click();
  await expect(page.getByRole("button", { name: /Lab notes.txt.*33 characters/ })).toBeVisible();
});

test("acceptance 12: a deleted project disappears, and its file cannot be fetched", async ({
  page,
  account,
  sample,
}) => {
  const { id: projectId } = await account.createProject();
  await account.finishRun(sample.draftingInput, { projectId });
  await account.finishRun(sample.draftingInput, { projectId });
  const filePath = `/attachments/${(await uploadFile(account, projectId, buildTextFile(NOTES))).id}`;
  expect(await (await account.api.get(filePath)).text()).toBe(NOTES);
  await page.goto("/projects");
  await page.getByRole("button", { name: /Foldable drone arm.*2 runs/ }).click();
  await expect(page.getByRole("button", { name: "Lab notes.txt" })).toBeVisible();

  await page.getByRole("button", { name: /for Foldable drone arm/ }).click();
  await page.getByRole("button", { name: "Delete project" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(page.getByRole("heading", { name: "No projects yet" })).toBeVisible();
  expect((await account.api.get(filePath, { failOnStatusCode: false })).status()).toBe(404);
});

test("only the cropped part of a photo is read", async ({ page, browser, account }) => {
  const project = await account.createProject();
  const html = `<p>${NOTES}</p><p style="margin-top: 360px">Shopping list for Friday</p>`;
  await page.goto(`/projects/${project.id}/capture`);
  await chooseFile(page, "Choose from library", await renderFile(browser, "Page.png", html));

  await page
    .getByRole("slider", { name: "Bottom right corner" })
    .dragTo(page.getByRole("img", { name: "Page.png" }), {
      targetPosition: { x: 300, y: 100 },
      steps: 10,
      force: true,
    });
  await page.getByRole("button", { name: "Use this picture" }).click();

  await expect(page.getByRole("textbox")).toHaveValue(NOTES, { timeout: OCR_TIMEOUT_MS });
});

test("a file added from a tool form is selected for the run", async ({ page, account }) => {
  const project = await account.createProject();
  await page.goto(`/tools/drafting?projectId=${project.id}`);
  await page.getByRole("button", { name: "Attachments None" }).click();
  await page.getByRole("button", { name: "Add attachment" }).click();

  await chooseFile(page, "Pick a file", buildTextFile(NOTES));
  await page.getByRole("button", { name: "Attach to project" }).click();

  await expect(page.getByRole("button", { name: "Attachments 1 selected" })).toBeVisible();
});
