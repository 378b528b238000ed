import { expect, test } from "./support/fixtures";

test("acceptance 2: a new user sees the empty state, and a created project is listed", async ({
  page,
  account,
}) => {
  await page.goto("/projects");
  await expect(page.getByRole("heading", { name: "No projects yet" })).toBeVisible();

  await page.getByRole("button", { name: "Create a project" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Foldable drone arm");
  await page.getByRole("button", { name: "Create project" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: /^Foldable drone arm 0 runs/ })).toBeVisible();
  expect(await account.getJson("/projects")).toMatchObject({
    items: [{ title: "Foldable drone arm" }],
  });
});

test("a renamed project is found by its new title", async ({ page, account }) => {
  await account.createProject("Cold plate");
  await account.createProject("Drone arm");
  await page.goto("/projects");

  await page.getByRole("button", { name: "Actions for Drone arm" }).click();
  await page.getByRole("button", { name: "Rename" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Locking sleeve");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.getByRole("searchbox").fill("sleeve");

  await expect(page.getByRole("button", { name: /0 runs/ })).toHaveText([/^Locking sleeve/]);
});

test("an unsaved description survives a restart and can then be saved", async ({
  page,
  account,
}) => {
  const { id } = await account.createProject();
  await page.goto(`/projects/${id}/description`);
  await page.getByRole("textbox").fill("A sleeve locks the hinge.");

  await page.reload();
  await page.getByRole("button", { name: "Save", exact: true }).click();

  await expect
    .poll(() => account.getJson(`/projects/${id}`))
    .toMatchObject({ description: "A sleeve locks the hinge." });
});

test("closes a tablet's project once another device has deleted it", async ({ page, account }) => {
  const project = await account.createProject("Cold plate");
  await account.createProject("Lidar window");
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.goto("/projects");
  await page.getByRole("button", { name: /^Cold plate/ }).click();
  await expect(page.getByRole("heading", { name: "Cold plate" })).toBeVisible();
  await account.api.delete(`/projects/${project.id}`);

  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByRole("tab", { name: "Projects" }).click();

  await expect(page.getByRole("heading", { name: "Lidar window" })).toBeVisible();
});
