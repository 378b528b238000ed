import { QueryClient } from "@tanstack/react-query";

import { connectOfflineCache } from "./offlineCache";
import { UserStorage } from "./userStorage";

async function openCache(userId = "user-1") {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  connectOfflineCache(client, await UserStorage.open(userId));
  return client;
}

function listKeys(client: QueryClient) {
  return client
    .getQueryCache()
    .getAll()
    .map((query) => query.queryKey[0])
    .sort();
}

it("restores a stored query", async () => {
  (await openCache()).setQueryData(["project"], { title: "Arm" });

  expect((await openCache()).getQueryData(["project"])).toEqual({ title: "Arm" });
});

it("restores nothing for another user", async () => {
  (await openCache("user-1")).setQueryData(["project"], { title: "Arm" });

  expect(listKeys(await openCache("user-2"))).toEqual([]);
});

it("erases a removed query", async () => {
  const client = await openCache();
  client.setQueryData(["project"], { title: "Arm" });

  client.removeQueries({ queryKey: ["project"] });

  expect(listKeys(await openCache())).toEqual([]);
});

it("evicts the least recently opened query past 4 MB", async () => {
  const client = await openCache();

  for (const key of ["first", "second", "first", "third"]) {
    client.setQueryData([key], "x".repeat(1_500_000));
  }

  expect(listKeys(await openCache())).toEqual(["first", "third"]);
});

it("skips a query whose UTF-8 size exceeds one storage row", async () => {
  (await openCache()).setQueryData(["document"], "特".repeat(700_000));

  expect(listKeys(await openCache())).toEqual([]);
});
