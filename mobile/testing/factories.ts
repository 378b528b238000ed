import type { Schemas } from "@/core/api";

export const CREATED_AT = "2027-01-05T09:00:00Z";
export const DESCRIPTION = "The arm folds against the body on a hinge, and a sleeve locks it open.";

export const CREDENTIALS: Schemas["SignInResponse"] = {
  token: "test-token",
  user: { id: "user-1", email: "inventor@example.com", language: "en", createdAt: CREATED_AT },
};

export const CLIENT_CONFIG: Schemas["ClientConfig"] = {
  aiProviderName: "Test AI",
  toolCosts: { drafting: 20, discovery: 5, strategy: 10, mock_exam: 10, fto: 10, translation: 1 },
  translationCharactersPerCredit: 2000,
  starterCredits: 5,
  creditLifetimeDays: 90,
  tiers: [
    { tier: "lite", monthlyCredits: 80 },
    { tier: "standard", monthlyCredits: 300 },
    { tier: "pro", monthlyCredits: 1000 },
  ],
  limits: {
    maxProjectTitleLength: 120,
    minDescriptionLength: 50,
    maxDescriptionLength: 20_000,
    maxFieldOfArtLength: 200,
    maxClaimCount: 30,
    maxTranslationLength: 50_000,
    maxRunTextLength: 300_000,
    maxBlockLength: 20_000,
    maxInstructionLength: 1000,
    rewritesPerDraft: 20,
    maxAttachmentBytes: 20 * 1024 * 1024,
    maxAttachmentCount: 10,
  },
};

export const ATTACHMENT: Schemas["AttachmentWithText"] = {
  id: "file-1",
  projectId: "project-1",
  filename: "명세서.pdf",
  kind: "pdf",
  mediaType: "application/pdf",
  sizeBytes: 2048,
  language: "en",
  status: "ready",
  failureCode: null,
  failureLimit: null,
  characterCount: 8,
  isDrawing: false,
  hasPreview: false,
  createdAt: CREATED_AT,
  extractedText: "A hlnge.",
};

export function buildPage<Item>(...items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

export function buildCredits(balance: number): Schemas["CreditsResponse"] {
  return { balance, lots: [], ledger: [], nextCursor: null };
}

export function buildProject(
  overrides: Partial<Schemas["ProjectResponse"]> = {},
): Schemas["ProjectResponse"] {
  return {
    id: "project-1",
    title: "Foldable drone arm",
    description: DESCRIPTION,
    runCount: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildRun(overrides: Partial<Schemas["RunResponse"]> = {}): Schemas["RunResponse"] {
  return {
    id: "run-1",
    projectId: "project-1",
    projectTitle: "Foldable drone arm",
    tool: "drafting",
    input: { tool: "drafting", description: DESCRIPTION, fieldOfArt: "", claimCount: 12 },
    attachmentIds: [],
    outputLanguage: "en",
    cost: 20,
    status: "queued",
    modelName: "test model",
    progress: null,
    output: null,
    error: null,
    documentId: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
