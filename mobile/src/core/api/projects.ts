import type { Schemas } from ".";
import { callApi } from "./client";
import { ignoreNotFound } from "./errors";

export type Project = Schemas["ProjectResponse"];
export type ProjectSummary = Schemas["ProjectSummary"];

export function listProjects(
  search: string,
  cursor: string | null,
): Promise<Schemas["ProjectPage"]> {
  return callApi((api) => api.GET("/projects", { params: { query: { search, cursor } } }));
}

export function createProject(body: Schemas["ProjectCreation"]): Promise<Project> {
  return callApi((api) => api.POST("/projects", { body }));
}

export function getProject(projectId: string): Promise<Project> {
  const params = { path: { project_id: projectId } };
  return callApi((api) => api.GET("/projects/{project_id}", { params }));
}

export function updateProject(projectId: string, body: Schemas["ProjectUpdate"]): Promise<Project> {
  const params = { path: { project_id: projectId } };
  return callApi((api) => api.PATCH("/projects/{project_id}", { params, body }));
}

export function deleteProject(projectId: string): Promise<void> {
  const params = { path: { project_id: projectId } };
  return callApi((api) => api.DELETE("/projects/{project_id}", { params })).catch(ignoreNotFound);
}
