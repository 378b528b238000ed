import { UserStorage } from "./userStorage";

it("refuses an item that Android could not read back", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const storage = await UserStorage.open("user-1");

  const write = storage.setItem("form", "特".repeat(700_000));

  await expect(write).rejects.toThrow("value must have at most 1800000 bytes, got 2100000");
});
