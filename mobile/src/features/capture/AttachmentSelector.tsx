import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { routes } from "@/core/navigation";
import { toggleItem } from "@/shared/arrays";
import {
  Button,
  ListRow,
  SectionFallback,
  SelectableRow,
  Sheet,
  Text,
  useOfflineReason,
  useSheet,
  ValueRow,
} from "@/shared/components";

import { formatAttachmentDetails } from "./format";
import { useAttachmentsQuery } from "./hooks";

interface AttachmentSelectorProps {
  projectId: string;
  label?: string;
  selectedIds: string[];
  onChange: (ids: string[]) => void;
}

/**
 * Keeps the selection in sync with the project: drops deleted attachments, and selects one that is
 * added through the returned function once it is ready.
 */
function useSelectionSync({
  projectId,
  selectedIds,
  onChange,
}: AttachmentSelectorProps): () => void {
  const { data: attachments, isFetching } = useAttachmentsQuery(projectId);
  const idsBeforeCapture = useRef<string[] | null>(null);

  useEffect(() => {
    // A cached list may lack an attachment that was added on another device.
    if (!attachments || isFetching) return;
    const keptIds = selectedIds.filter((id) => attachments.some((item) => item.id === id));
    const addedIds = attachments
      .filter(
        ({ id, status }) => status === "ready" && idsBeforeCapture.current?.includes(id) === false,
      )
      .map(({ id }) => id);
    idsBeforeCapture.current?.push(...addedIds);
    if (addedIds.length > 0 || keptIds.length < selectedIds.length) {
      onChange([...keptIds, ...addedIds]);
    }
  }, [attachments, isFetching, selectedIds, onChange]);

  return function openCapture() {
    idsBeforeCapture.current = attachments?.map(({ id }) => id) ?? null;
    router.push(routes.capture(projectId));
  };
}

/** The key resets the selector's state when the form changes its project. */
export function AttachmentSelector(props: AttachmentSelectorProps): ReactNode {
  return <ProjectAttachmentSelector key={props.projectId} {...props} />;
}

function ProjectAttachmentSelector(props: AttachmentSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { projectId, label = t("capture.attachments"), selectedIds, onChange } = props;
  const offlineReason = useOfflineReason();
  const query = useAttachmentsQuery(projectId);
  const openCapture = useSelectionSync(props);
  const sheet = useSheet();
  const count = selectedIds.length;

  return (
    <>
      <ValueRow
        label={label}
        value={count > 0 ? t("capture.selected", { count }) : t("capture.noneSelected")}
        onPress={sheet.open}
      />
      <Sheet
        controller={sheet}
        title={label}
        footer={<Button label={t("common.done")} onPress={sheet.close} />}
      >
        {!query.data && <SectionFallback query={query} />}
        {query.data?.length === 0 && <Text color="textSecondary">{t("capture.empty")}</Text>}
        {query.data?.map((attachment) => (
          <SelectableRow
            key={attachment.id}
            shape="checkbox"
            label={attachment.filename}
            description={formatAttachmentDetails(attachment)}
            isSelected={selectedIds.includes(attachment.id)}
            disabled={attachment.status !== "ready" && !selectedIds.includes(attachment.id)}
            onPress={() => onChange(toggleItem(selectedIds, attachment.id))}
          />
        ))}
        <ListRow
          icon={Plus}
          title={t("capture.add")}
          subtitle={offlineReason}
          disabled={!!offlineReason}
          onPress={() => sheet.closeThen(openCapture)}
        />
      </Sheet>
    </>
  );
}
