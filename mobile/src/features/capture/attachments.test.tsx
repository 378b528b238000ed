import { ATTACHMENT } from "@testing/factories";
import { pressButton, renderApp } from "@testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

const ATTACHMENT_URL = "/projects/project-1/attachments/file-1";

function openScreen(url: string, routes = {}) {
  return renderApp(url, { routes: { "GET /attachments/file-1/text": ATTACHMENT, ...routes } });
}

describe("an attachment's screen", () => {
  it("keeps unsaved corrections when the app restarts", async () => {
    await openScreen(ATTACHMENT_URL);
    fireEvent.changeText(await screen.findByLabelText("Text we found"), "A hinge.");
    screen.unmount();

    await openScreen(ATTACHMENT_URL);

    expect(await screen.findByLabelText("Text we found")).toHaveDisplayValue("A hinge.");
  });

  it("reads the file again in the chosen language", async () => {
    const { api } = await openScreen(ATTACHMENT_URL, {
      "POST /attachments/file-1/retry": ATTACHMENT,
    });
    await pressButton("Read again in another language");
    fireEvent.press(screen.getByRole("radio", { name: "한국어" }));

    await pressButton("Read again");

    expect(api.listRequestBodies("POST /attachments/file-1/retry")).toEqual([{ language: "ko" }]);
  });

  it("names the limit that a failed file exceeded", async () => {
    const failure = { status: "failed", failureCode: "too_many_pages", failureLimit: 300 };

    await openScreen(ATTACHMENT_URL, {
      "GET /attachments/file-1/text": { ...ATTACHMENT, ...failure },
    });

    expect(await screen.findByText(/more than 300 pages/)).toBeOnTheScreen();
  });
});

it("drops a deleted attachment from a tool form's selection", async () => {
  const formUrl = "/tools/drafting?projectId=project-1";
  await openScreen(formUrl, { "GET /projects/project-1/attachments": { items: [ATTACHMENT] } });
  await pressButton(/^Attachments/);
  fireEvent.press(screen.getByRole("checkbox", { name: /명세서/ }));
  await screen.findByText("1 selected");
  screen.unmount();

  await openScreen(formUrl);

  expect(await screen.findByText("None")).toBeOnTheScreen();
});
