import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { queryClient, queryKeys, type Schemas } from "@/core/api";
import {
  type Attachment,
  type AttachmentWithText,
  deleteAttachment,
  downloadAttachment,
  getAttachment,
  listAttachments,
  retryAttachment,
  updateAttachment,
} from "@/core/api/attachments";
import { useServices } from "@/core/services";

const POLL_INTERVAL_MS = 1_000;
const POLL_BACKOFF_STEP_MS = 100;

function getAttachmentKey(projectId: string, attachmentId: string): string[] {
  return [...queryKeys.projectAttachments(projectId), attachmentId];
}

function isProcessing(attachment: Attachment | undefined): boolean {
  return attachment?.status === "processing";
}

export function useAttachmentsQuery(projectId: string | null): UseQueryResult<Attachment[]> {
  return useQuery({
    queryKey: queryKeys.projectAttachments(projectId ?? ""),
    queryFn: projectId ? () => listAttachments(projectId) : skipToken,
    refetchInterval: ({ state }) => (state.data?.some(isProcessing) ? POLL_INTERVAL_MS : false),
  });
}

export function useAttachmentQuery(
  projectId: string,
  attachmentId: string,
): UseQueryResult<AttachmentWithText> {
  return useQuery({
    queryKey: getAttachmentKey(projectId, attachmentId),
    queryFn: () => getAttachment(attachmentId),
    // A file that needs no OCR is ready in well under POLL_INTERVAL_MS.
    refetchInterval: ({ state: { data, dataUpdateCount } }) =>
      isProcessing(data) && Math.min(dataUpdateCount * POLL_BACKOFF_STEP_MS, POLL_INTERVAL_MS),
  });
}

function invalidateProject(projectId: string): void {
  for (const queryKey of [queryKeys.project(projectId), queryKeys.projectAttachments(projectId)]) {
    void queryClient.invalidateQueries({ queryKey, exact: true });
  }
  void queryClient.invalidateQueries({ queryKey: queryKeys.projectLists });
}

export function cacheAttachment(attachment: Attachment | AttachmentWithText): void {
  const { id, projectId } = attachment;
  queryClient.setQueryData(getAttachmentKey(projectId, id), { extractedText: null, ...attachment });
  invalidateProject(projectId);
}

export function evictAttachment({ id, projectId }: Attachment): void {
  queryClient.removeQueries({ queryKey: getAttachmentKey(projectId, id) });
}

export function useUpdateAttachmentMutation(
  attachmentId: string,
): UseMutationResult<AttachmentWithText, Error, Schemas["AttachmentUpdate"]> {
  return useMutation({
    mutationFn: (changes) => updateAttachment(attachmentId, changes),
    onSuccess: cacheAttachment,
  });
}

export function useRetryAttachmentMutation(
  attachmentId: string,
): UseMutationResult<Attachment, Error, Schemas["AttachmentRetry"]> {
  return useMutation({
    mutationFn: (options) => retryAttachment(attachmentId, options),
    onSuccess: cacheAttachment,
  });
}

export function useDeleteAttachmentMutation(): UseMutationResult<void, Error, Attachment> {
  return useMutation({
    mutationFn: ({ id }) => deleteAttachment(id),
    onSettled: (_data, _error, { projectId }) => invalidateProject(projectId),
  });
}

export function useShareAttachmentMutation({
  id,
  filename,
  mediaType,
}: Attachment): UseMutationResult<void, Error, void> {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () =>
      sharing.shareFile({ filename, mediaType, content: await downloadAttachment(id) }),
  });
}
