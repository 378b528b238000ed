import {
  buildTextFile,
  chooseFile,
  OCR_TIMEOUT_MS,
  renderFile,
  uploadFile,
} from "../support/attachments";
import { expect, test } from "../support/screenshots";

const DAMAGED_PDF = buildTextFile("%PDF-1.7\n", "Lab notes.pdf");
const HINGE_DRAWING = `
  <svg viewBox="0 0 400 240" fill="none" stroke="black" stroke-width="1.5" font-size="14">
    <path d="M10 90h100v44H10M110 100h16M110 124h16M166 102h24M166 122h24M232 104h130v16H232" />
    <path d="M190 95h42v34h-42zM200 99v26M211 99v26M222 99v26M362 92h26v40h-26z" />
    <circle cx="145" cy="112" r="22" /><circle cx="145" cy="112" r="6" />
    <path d="M160 132l140 86 9-14-136-82" stroke-dasharray="6 4" stroke-width="1" />
    <path d="M60 52q0 20 8 38M140 52q-4 20 4 38M216 52q2 22-5 43" stroke-width="0.7" />
    <g fill="black" stroke="none">
      <text x="48" y="44">102</text><text x="128" y="44">110</text><text x="204" y="44">120</text>
      <text x="10" y="220">Figure 1</text>
    </g>
  </svg>`;

test("capture steps @main", async ({ page, browser, t, account, sample, captureScreen }) => {
  const project = await account.createProject(sample.title);
  const getButton = (name: string) => page.getByRole("button", { name });
  await page.goto(`/projects/${project.id}/capture`);
  await getButton(t("capture.sources.camera.title")).click();

  await page.route("**/attachments", () => {});
  await chooseFile(page, t("capture.sources.file.title"), buildTextFile("…", "Test report.pdf"));
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("capture-sources");
  await getButton(t("capture.upload.cancel")).click();
  await page.unroute("**/attachments");

  const drawing = await renderFile(browser, "Hinge.png", HINGE_DRAWING);
  await chooseFile(page, t("capture.sources.library.title"), drawing);
  await page
    .getByRole("slider", { name: t("capture.crop.topLeft") })
    .dragTo(page.getByRole("img", { name: drawing.name }), {
      targetPosition: { x: 14, y: 26 },
      steps: 10,
      force: true,
    });
  await captureScreen("capture-crop");

  await getButton(t("capture.crop.confirm")).click();
  const previewName = t("capture.preview", { filename: drawing.name });
  await expect(page.getByRole("img", { name: previewName })).toBeVisible();
  await captureScreen("capture-processing");

  await expect(page.getByRole("textbox")).toBeVisible({ timeout: OCR_TIMEOUT_MS });
  await captureScreen("capture-review");

  await getButton(t("capture.retry.open")).click();
  await expect(page.getByRole("radiogroup")).toBeVisible();
  await captureScreen("capture-language");
});

test("attachments of a project @main", async ({
  page,
  browser,
  t,
  account,
  sample,
  captureScreen,
}) => {
  const project = await account.createProject(sample.title, sample.description);
  const getButton = (name: string | RegExp) => page.getByRole("button", { name });
  const html = `<h2>${sample.title}</h2>${`<p>${sample.description}</p>`.repeat(20)}`;
  await uploadFile(account, project.id, await renderFile(browser, "Disclosure.pdf", html));
  await uploadFile(account, project.id, DAMAGED_PDF);
  await page.goto(`/projects/${project.id}`);
  await expect(getButton("Disclosure.pdf")).toBeVisible();
  await captureScreen("capture-section");

  await getButton(/^Lab notes/)
    .first()
    .click();
  await expect(page.getByText(t("capture.errors.file_damaged"))).toBeVisible();
  await captureScreen("capture-failed");

  await getButton(t("common.back")).click();
  await getButton("Disclosure.pdf").click();
  await expect(page.getByRole("img", { name: "Disclosure.pdf" })).toBeVisible();
  await captureScreen("capture-attachment");

  await page.getByRole("textbox").pressSequentially("1. ");
  await captureScreen("capture-corrected");

  await getButton(t("capture.delete.label")).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("capture-delete");

  await page.goto(`/tools/drafting?projectId=${project.id}`);
  await getButton(t("capture.attachments")).click();
  await page.getByRole("checkbox", { name: "Disclosure.pdf" }).click();
  await captureScreen("capture-selector");
});

test("capture refusals", async ({ page, account, setOffline, captureScreen }) => {
  const project = await account.createProject();
  await page.goto(`/projects/${project.id}/capture`);
  await chooseFile(page, "Pick a file", buildTextFile("{\\rtf1 A hinge.}", "Disclosure 2019.doc"));
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("capture-refused");

  await page.getByRole("button", { name: "Clear" }).click();
  await setOffline(true);
  await expect(page.getByRole("button", { name: "Pick a file" })).toBeDisabled();
  await captureScreen("capture-offline");

  const files = Array.from({ length: 10 }, () => buildTextFile("A hinge."));
  await Promise.all(files.map((file) => uploadFile(account, project.id, file)));
  await setOffline(false);
  await page.reload();
  await expect(page.getByText("This project is full")).toBeVisible();
  await captureScreen("capture-full");
});
