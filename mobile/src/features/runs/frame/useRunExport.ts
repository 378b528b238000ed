import { queryOptions, useMutation, type UseMutationResult, useQuery } from "@tanstack/react-query";
import * as Clipboard from "expo-clipboard";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { queryClient, queryKeys } from "@/core/api";
import { type ExportOptions, exportRunFile, exportRunText, type Run } from "@/core/api/runs";
import { useServices } from "@/core/services";

const CONFIRMATION_DURATION_MS = 2_500;

export type ExportAction = "copy" | "share" | ExportOptions;

interface RunExport {
  mutation: UseMutationResult<void, Error, ExportAction>;
  /** Whether copy and share work without a connection. */
  isTextCached: boolean;
  hasCopied: boolean;
}

/** Copies, shares or exports a finished run. `version` changes whenever its text does. */
export function useRunExport(run: Run, version: number): RunExport {
  const { sharing } = useServices();
  const isFocused = useIsFocused();
  const textsKey = [...queryKeys.run(run.id), "text"];
  const textOptions = queryOptions({
    queryKey: [...textsKey, version],
    queryFn: () => {
      queryClient.removeQueries({
        queryKey: textsKey,
        predicate: (query) => query.queryKey.at(-1) !== version,
      });
      return exportRunText(run.id);
    },
    staleTime: "static",
  });
  const textQuery = useQuery({ ...textOptions, enabled: isFocused && run.status === "done" });

  const mutation = useMutation({
    mutationFn: async (action: ExportAction) => {
      if (action === "copy") {
        await Clipboard.setStringAsync(await queryClient.fetchQuery(textOptions));
      } else if (action === "share") {
        await sharing.shareText(await queryClient.fetchQuery(textOptions));
      } else {
        await sharing.shareFile(await exportRunFile(run.id, action));
      }
    },
  });

  const { isSuccess, reset } = mutation;
  useEffect(() => {
    if (!isSuccess) return;
    const timer = setTimeout(reset, CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSuccess, reset]);

  return {
    mutation,
    isTextCached: textQuery.data !== undefined,
    hasCopied: isSuccess && mutation.variables === "copy",
  };
}
