import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { queryClient, queryKeys, type Schemas, TRANSIENT_QUERY_OPTIONS } from "@/core/api";
import { CURSOR_PAGINATION, selectItems } from "@/core/api/pagination";
import {
  createProject,
  deleteProject,
  getProject,
  listProjects,
  type Project,
  type ProjectSummary,
  updateProject,
} from "@/core/api/projects";
import { useRefetchOnFocus } from "@/core/api/useRefetchOnFocus";

export function useProjectsQuery(search = ""): UseInfiniteQueryResult<ProjectSummary[]> {
  const query = useInfiniteQuery({
    queryKey: [...queryKeys.projectLists, search],
    queryFn: ({ pageParam }) => listProjects(search, pageParam),
    ...CURSOR_PAGINATION,
    ...(search !== "" && TRANSIENT_QUERY_OPTIONS),
    placeholderData: keepPreviousData,
    select: selectItems,
  });
  return useRefetchOnFocus(query);
}

export function useProjectQuery(projectId: string | null): UseQueryResult<Project> {
  const query = useQuery({
    queryKey: queryKeys.project(projectId ?? ""),
    queryFn: projectId ? () => getProject(projectId) : skipToken,
  });
  return useRefetchOnFocus(query);
}

function cacheProject(project: Project): void {
  queryClient.setQueryData(queryKeys.project(project.id), project);
  void queryClient.invalidateQueries({ queryKey: queryKeys.projectLists });
}

export function useCreateProjectMutation(): UseMutationResult<
  Project,
  Error,
  Schemas["ProjectCreation"]
> {
  return useMutation({ mutationFn: createProject, onSuccess: cacheProject });
}

export function useUpdateProjectMutation(
  projectId: string,
): UseMutationResult<Project, Error, Schemas["ProjectUpdate"]> {
  return useMutation({
    mutationFn: (changes) => updateProject(projectId, changes),
    onSuccess: cacheProject,
  });
}

export function useDeleteProjectMutation(projectId: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => deleteProject(projectId) });
}
