import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { ProjectSummary } from "@/core/api/projects";
import { useIsOnline } from "@/core/network";
import { useDebouncedValue } from "@/shared/useDebouncedValue";

import { useProjectsQuery } from "./hooks";

const SEARCH_DELAY_MS = 200;

interface ProjectSearch {
  search: string;
  setSearch: (search: string) => void;
  query: UseInfiniteQueryResult<ProjectSummary[]>;
  projects: ProjectSummary[] | undefined;
}

/** Searches on the server or, when offline, in the cached list. */
export function useProjectSearch(): ProjectSearch {
  const [search, setSearch] = useState("");
  const debouncedSearch = useDebouncedValue(search.trim(), SEARCH_DELAY_MS);
  const isOnline = useIsOnline();
  const query = useProjectsQuery(isOnline ? debouncedSearch : "");
  const projects = isOnline
    ? query.data
    : query.data?.filter(({ title }) =>
        title.toLowerCase().includes(debouncedSearch.toLowerCase()),
      );
  return { search, setSearch, query, projects };
}
