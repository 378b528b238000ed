import { useEffect, useState } from "react";

import { useServices } from "@/core/services";

import type { LocalFile } from "./pickers";

/** Returns a function that registers a file for deletion when the component unmounts. */
export function useTemporaryFiles(): (file: LocalFile) => void {
  const { uploader } = useServices();
  const [uris] = useState(() => new Set<string>());
  useEffect(() => () => uris.forEach((uri) => uploader.deleteTemporaryFile(uri)), [uris, uploader]);
  return (file) => uris.add(file.uri);
}
