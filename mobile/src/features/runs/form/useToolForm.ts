import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldPathByValue,
  type FieldValues,
  type PathValue,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { ZodMiniType } from "zod/mini";

import { hasErrorCode } from "@/core/api";
import type { Project } from "@/core/api/projects";
import type { Tool, ToolInput } from "@/core/api/runs";
import { useSession } from "@/core/auth";
import { type Language, useLanguage } from "@/core/i18n";
import { useProjectQuery, useUpdateProjectMutation } from "@/features/projects";

import { getPrefill } from "./prefill";

/** What every tool's form has besides its own fields. */
interface RunSettings {
  projectId: string | null;
  attachmentIds: string[];
  /** null follows the interface language. */
  outputLanguage: Language | null;
}

interface StoredForm<Fields> {
  fields: Fields;
  settings: RunSettings;
  /** The project description that was last copied into `descriptionField`. */
  copiedDescription: string;
}

interface ToolFormOptions<Name extends Tool, Fields extends FieldValues> {
  tool: Name;
  schema: ZodMiniType<Fields, Fields>;
  /** `input` is empty, or comes from a re-run or from another tool's result. */
  getInitialFields: (input: Partial<ToolInput<Name>>) => Fields;
  /** Replaces the interface language, for a prefill that names no output language. */
  getInitialOutputLanguage?: (input: Partial<ToolInput<Name>>) => Language | null;
  /** The field that starts from the project's description, until the user changes it. */
  descriptionField?: FieldPathByValue<Fields, string>;
}

export interface ToolForm<Fields extends FieldValues> {
  tool: Tool;
  fields: UseFormReturn<Fields>;
  project: Project | undefined;
  attachmentIds: string[];
  outputLanguage: Language;
  changeSettings: (changes: Partial<RunSettings>) => void;
  handleRunStarted: () => void;
}

/**
 * Restores what the user entered, but not an earlier switch of project or the removal of a
 * prefilled value: opening the form for that project or prefill asks for them again.
 */
function restoreForm<Fields extends FieldValues>(
  newForm: StoredForm<Fields>,
  { fields, settings, copiedDescription }: StoredForm<Fields>,
): StoredForm<Fields> {
  const { projectId } = newForm.settings;
  const filledEntries = Object.entries(fields).filter(([, value]) => value !== null);
  return {
    fields: { ...newForm.fields, ...Object.fromEntries(filledEntries) },
    settings: projectId && projectId !== settings.projectId ? newForm.settings : settings,
    copiedDescription,
  };
}

/** A tool's form state. It is stored on the device at every change, until its run starts. */
export function useToolForm<Name extends Tool, Fields extends FieldValues>({
  tool,
  schema,
  getInitialFields,
  getInitialOutputLanguage,
  descriptionField,
}: ToolFormOptions<Name, Fields>): ToolForm<Fields> {
  const { projectId, prefillKey } = useLocalSearchParams<{
    projectId?: string;
    prefillKey?: string;
  }>();
  const { storage } = useSession();
  const interfaceLanguage = useLanguage();
  const itemName = `form:${projectId ?? "home"}:${tool}:${prefillKey ?? "new"}`;

  const [initialForm] = useState((): StoredForm<Fields> => {
    const {
      input = {},
      attachmentIds = [],
      outputLanguage = getInitialOutputLanguage?.(input) ?? null,
    } = getPrefill<Name>(prefillKey) ?? {};
    const newForm = {
      fields: getInitialFields(input),
      settings: { projectId: projectId ?? null, attachmentIds, outputLanguage },
      copiedDescription: "",
    };
    const storedValue = storage.getItem(itemName);
    return storedValue ? restoreForm(newForm, JSON.parse(storedValue)) : newForm;
  });
  const fields = useForm<Fields>({
    defaultValues: initialForm.fields as DefaultValues<Fields>,
    resolver: zodResolver(schema),
  });
  const { clearErrors, getValues, setValue, subscribe } = fields;
  const [settings, setSettings] = useState(initialForm.settings);
  const copiedDescription = useRef(initialForm.copiedDescription);

  const projectQuery = useProjectQuery(settings.projectId);
  const isProjectDeleted = hasErrorCode(projectQuery.error, "not_found");
  const project = isProjectDeleted ? undefined : projectQuery.data;
  const projectDescription = isProjectDeleted ? "" : project?.description;
  const updateProject = useUpdateProjectMutation(settings.projectId ?? "");

  useEffect(() => {
    function storeForm(): void {
      const form: StoredForm<Fields> = {
        fields: getValues(),
        settings,
        copiedDescription: copiedDescription.current,
      };
      void storage.setItem(itemName, JSON.stringify(form));
    }
    if (settings !== initialForm.settings) storeForm();
    return subscribe({ formState: { values: true }, callback: storeForm });
  }, [getValues, subscribe, settings, initialForm, storage, itemName]);

  useEffect(() => {
    if (!descriptionField || projectDescription === undefined) return;
    const text: string = getValues(descriptionField);
    if (text !== "" && text !== copiedDescription.current) return;
    copiedDescription.current = projectDescription;
    setValue(descriptionField, projectDescription as PathValue<Fields, typeof descriptionField>);
    clearErrors(descriptionField);
  }, [projectDescription, descriptionField, getValues, setValue, clearErrors]);

  function handleRunStarted(): void {
    void storage.removeItem(itemName);
    if (descriptionField && projectDescription === "") {
      updateProject.mutate({ description: getValues(descriptionField) });
    }
  }

  return {
    tool,
    fields,
    project,
    attachmentIds: settings.attachmentIds,
    outputLanguage: settings.outputLanguage ?? interfaceLanguage,
    changeSettings: (changes) => setSettings((current) => ({ ...current, ...changes })),
    handleRunStarted,
  };
}
