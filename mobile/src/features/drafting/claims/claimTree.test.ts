import { flattenClaimTree, listAncestorIds } from "./claimTree";

/** Each argument is the parent numbers of the next claim. */
function buildClaims(...parentNumberLists: number[][]) {
  return parentNumberLists.map((parentNumbers, index) => ({
    id: `claim-${index + 1}`,
    number: index + 1,
    parentNumbers,
  }));
}

/** Each visible claim's number, after one hyphen per level of depth. */
function formatTree(claims: ReturnType<typeof buildClaims>, collapsedIds: string[] = []) {
  return flattenClaimTree(claims, collapsedIds).map(
    (node) => "-".repeat(node.ancestorLines.length) + node.number,
  );
}

it("lists a claim below its parent, whatever its position", () => {
  const claims = buildClaims([], [1], [], [1], [2]);

  expect(formatTree(claims)).toEqual(["1", "-2", "--5", "-4", "3"]);
});

it("lists a claim with several parents once, below the lowest", () => {
  const claims = buildClaims([], [1], [1], [3, 2]);

  expect(formatTree(claims)).toEqual(["1", "-2", "--4", "-3"]);
});

it.each([
  ["a missing claim", 9],
  ["claim 0", 0],
  ["itself", 2],
  ["a later claim", 3],
])("makes a root of a claim that cites %s", (_name, parentNumber) => {
  const claims = buildClaims([], [parentNumber], [1]);

  expect(formatTree(claims)).toEqual(["1", "-3", "2"]);
});

it("keeps both claims of a cycle", () => {
  expect(formatTree(buildClaims([2], [1]))).toEqual(["1", "-2"]);
});

it("uses the valid parent among broken references", () => {
  expect(formatTree(buildClaims([], [], [0, 2, 7]))).toEqual(["1", "2", "-3"]);
});

it("nests a chain of 200 claims", () => {
  const claims = buildClaims([], ...Array.from({ length: 199 }, (_, index) => [index + 1]));

  expect(flattenClaimTree(claims, []).at(-1)?.ancestorLines).toHaveLength(199);
});

it("continues an ancestor's line only until its last child", () => {
  const nodes = flattenClaimTree(buildClaims([], [1], [2], [1], [4]), []);

  expect(nodes.map((node) => node.ancestorLines)).toEqual([
    [],
    [true],
    [true, false],
    [false],
    [false, false],
  ]);
});

it("hides every descendant of a collapsed claim", () => {
  const claims = buildClaims([], [1], [2], [3], [1]);

  expect(formatTree(claims, ["claim-2"])).toEqual(["1", "-2", "-5"]);
});

it("counts the descendants that a collapsed claim hides", () => {
  const [root] = flattenClaimTree(buildClaims([], [1], [2], []), ["claim-1"]);

  expect(root).toMatchObject({ isCollapsed: true, descendantCount: 2 });
});

it("does not collapse a claim whose dependents were deleted", () => {
  const [root] = flattenClaimTree(buildClaims([]), ["claim-1"]);

  expect(root?.isCollapsed).toBe(false);
});

it("lists the ancestors of a claim", () => {
  expect(listAncestorIds(buildClaims([], [1], [1], [3]), "claim-4")).toEqual([
    "claim-3",
    "claim-1",
  ]);
});
