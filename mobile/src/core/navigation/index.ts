import { router } from "expo-router";

import type { Schemas } from "@/core/api";

/** The path of every route in app/. */
export const routes = {
  home: "/",
  signInCode: (email: string) => `/sign-in-code?email=${encodeURIComponent(email)}`,
  projects: "/projects",
  project: (projectId: string) => `/projects/${projectId}`,
  projectDescription: (projectId: string) => `/projects/${projectId}/description`,
  capture: (projectId: string) => `/projects/${projectId}/capture`,
  attachment: (projectId: string, attachmentId: string) =>
    `/projects/${projectId}/attachments/${attachmentId}`,
  toolForm: (tool: Schemas["Tool"]) => `/tools/${tool.replace("_", "-")}`,
  run: (runId: string) => `/runs/${runId}`,
  editor: (documentId: string, blockId: string) => `/documents/${documentId}/blocks/${blockId}`,
  changes: (documentId: string) => `/documents/${documentId}/changes`,
  credits: "/credits",
  plans: "/plans",
  plansForInsufficientBalance: "/plans?returnAfterPurchase=true",
  settings: "/settings",
  deleteAccount: "/delete-account",
  yourData: "/your-data",
  disclaimer: "/disclaimer",
};

/** A screen opened by a deep link has no history, so it returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(routes.home);
}
