import { expect, test } from "../support/screenshots";

test("sign-in @main", async ({ page, t, captureScreen }) => {
  await page.goto("/");
  await expect(page.getByText(t("auth.starterOffer", { count: 5 }))).toBeVisible();
  await captureScreen("start-welcome");

  await page.getByRole("button", { name: t("auth.sendCode") }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("start-welcome-invalid");

  await page.getByRole("textbox").fill("you@company.com");
  await page.getByRole("button", { name: t("auth.sendCode") }).click();
  await page.getByLabel(t("auth.code"), { exact: true }).fill("482");
  await captureScreen("start-code");

  await page.getByLabel(t("auth.code"), { exact: true }).fill("000000");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("start-code-incorrect");
});

test("new account @main", async ({ page, t, account, captureScreen }) => {
  await page.goto("/");
  await expect(
    page.getByLabel(t("home.balance", { count: await account.getBalance() })),
  ).toBeVisible();
  await captureScreen("start-home-new");

  await page.getByRole("tab", { name: t("common.tabs.projects") }).click();
  await expect(page.getByText(t("projects.emptyTitle"))).toBeVisible();
  await captureScreen("start-projects-empty");

  await page.getByRole("button", { name: t("projects.createFirst") }).click();
  await expect(page.getByRole("textbox")).toBeVisible();
  await captureScreen("start-project-new");
});

test("projects @main", async ({ page, t, account, sample, setOffline, captureScreen }) => {
  await account.grantCredits(300);
  await account.createProject("Self-cleaning lidar window");
  await account.createProject("Cold plate for battery packs");
  const { id: projectId } = await account.createProject(sample.title, sample.description);
  await account.setModelMode("error");
  await account.finishRun(sample.draftingInput, { projectId });
  await account.setModelMode("ok");
  await account.finishRun(sample.draftingInput, { projectId });
  await account.setModelMode("timeout");
  await account.startRun({ tool: "fto", productDescription: sample.description }, { projectId });

  await page.goto("/");
  await expect(page.getByText(sample.title)).toBeVisible();
  await captureScreen("start-home");

  await setOffline(true);
  await expect(page.getByText(t("common.offlineBanner"))).toBeVisible();
  await captureScreen("start-home-offline");
  await setOffline(false);

  await page.getByRole("tab", { name: t("common.tabs.projects") }).click();
  await page.getByRole("searchbox").fill("turbine");
  await expect(page.getByText(t("projects.noMatchTitle"))).toBeVisible();
  await captureScreen("start-projects-no-match");

  await page.getByRole("button", { name: t("common.clear") }).click();
  const menuButton = page.getByRole("button", {
    name: t("projects.menu", { title: sample.title }),
  });
  await expect(menuButton).toBeVisible();
  await captureScreen("start-projects");

  await menuButton.click();
  await page.getByRole("button", { name: t("projects.delete") }).click();
  await expect(page.getByText(t("projects.deleteMessage"))).toBeVisible();
  await captureScreen("start-project-delete");

  await page.goto(`/projects/${projectId}`);
  await expect(page.getByText(t("runs.status.failed"), { exact: true }).last()).toBeAttached();
  await captureScreen("start-project");

  await page.getByRole("button", { name: t("common.edit"), exact: true }).click();
  await expect(page.getByRole("textbox")).toBeVisible();
  await captureScreen("start-project-description");

  await page.getByRole("button", { name: t("common.close") }).click();
  await page.getByRole("button", { name: t("projects.startTool") }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("start-project-tools");
});

test("loading, failed and missing", async ({ page, account, apiUrl, captureScreen }) => {
  const { id } = await account.createProject();
  await page.route(`${apiUrl}/projects/${id}`, () => {});
  await page.goto(`/projects/${id}`);
  await expect(page.getByRole("button", { name: "Back" })).toBeVisible();
  await captureScreen("state-loading");

  await page.route(`${apiUrl}/projects/${id}`, (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(page.getByText("This didn’t load")).toBeVisible();
  await captureScreen("state-error");

  await page.goto("/no-such-screen");
  await expect(page.getByText("Nothing here")).toBeVisible();
  await captureScreen("state-not-found");
});
