import type { Uploader, UploadRequest } from "@/core/services/uploader";

import type { Schemas } from ".";
import { callApi, createResponseError, getAuthorizedTarget } from "./client";
import { ApiError, ignoreNotFound } from "./errors";

const DOWNLOAD_TIMEOUT_MS = 120_000;

export type Attachment = Schemas["AttachmentResponse"];
export type AttachmentWithText = Schemas["AttachmentWithText"];

interface AttachmentUpload extends Pick<UploadRequest, "fileUri" | "signal" | "onProgress"> {
  fields: { filename: string; language: Schemas["Language"] };
}

/** A proxy in front of the API may refuse an upload with a page of HTML. */
function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

export async function uploadAttachment(
  uploader: Uploader,
  projectId: string,
  upload: AttachmentUpload,
): Promise<Attachment> {
  const { uri: url, headers } = getAuthorizedTarget(`/projects/${projectId}/attachments`);
  const { status, body } = await uploader
    .uploadFile({ ...upload, url, headers })
    .catch((cause: unknown) => {
      throw new ApiError(0, "network_error", String(cause));
    });
  if (status !== 201) throw createResponseError(status, parseErrorBody(body));
  return JSON.parse(body) as Attachment;
}

export async function listAttachments(projectId: string): Promise<Attachment[]> {
  const params = { path: { project_id: projectId } };
  return (await callApi((api) => api.GET("/projects/{project_id}/attachments", { params }))).items;
}

export function getAttachment(attachmentId: string): Promise<AttachmentWithText> {
  const params = { path: { attachment_id: attachmentId } };
  return callApi((api) => api.GET("/attachments/{attachment_id}/text", { params }));
}

export async function downloadAttachment(attachmentId: string): Promise<Uint8Array<ArrayBuffer>> {
  const params = { path: { attachment_id: attachmentId } };
  const content = await callApi(
    (api) => api.GET("/attachments/{attachment_id}", { params, parseAs: "arrayBuffer" }),
    { timeoutMs: DOWNLOAD_TIMEOUT_MS },
  );
  return new Uint8Array(content);
}

export function getPreviewSource(attachmentId: string): ReturnType<typeof getAuthorizedTarget> {
  return getAuthorizedTarget(`/attachments/${attachmentId}/preview`);
}

export function updateAttachment(
  attachmentId: string,
  body: Schemas["AttachmentUpdate"],
): Promise<AttachmentWithText> {
  const params = { path: { attachment_id: attachmentId } };
  return callApi((api) => api.PATCH("/attachments/{attachment_id}", { params, body }));
}

export function retryAttachment(
  attachmentId: string,
  body: Schemas["AttachmentRetry"],
): Promise<Attachment> {
  const params = { path: { attachment_id: attachmentId } };
  return callApi((api) => api.POST("/attachments/{attachment_id}/retry", { params, body }));
}

export function deleteAttachment(attachmentId: string): Promise<void> {
  const params = { path: { attachment_id: attachmentId } };
  return callApi((api) => api.DELETE("/attachments/{attachment_id}", { params })).catch(
    ignoreNotFound,
  );
}
