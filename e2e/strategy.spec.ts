import { expect, test } from "./support/fixtures";

test("strategy builds its timeline from the selected jurisdictions", async ({
  page,
  account,
  sample,
}) => {
  await account.grantCredits(5);
  const project = await account.createProject(sample.title, sample.description);
  await page.goto(`/tools/strategy?projectId=${project.id}`);
  await expect(page.getByLabel("Describe the invention")).toHaveValue(sample.description);

  await page.getByRole("checkbox", { name: "Taiwan" }).check();
  await page.getByRole("checkbox", { name: "Europe" }).check();
  await page.getByRole("button", { name: "Run 10 credits" }).click();
  await page.getByRole("button", { name: "Plan protection", exact: true }).click();

  await expect(page.getByRole("listitem")).toHaveText([
    /^0First filing/,
    /^12PCT application/,
    /^12Direct filing: Taiwan/,
    /^18Publication/,
    /^30National phase: United States/,
    /^31National phase: Europe/,
  ]);
});

test("a copied strategy includes the warning about publishing", async ({
  page,
  account,
  sample,
}) => {
  const run = await account.finishRun({
    tool: "strategy",
    description: sample.description,
    jurisdictions: ["JP"],
  });
  await page.goto(`/runs/${run.id}`);

  await page.getByRole("button", { name: "Copy" }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain("Warning: Publishing gives up your own patent rights");
});
