import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment, type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { DraftDocument } from "@/core/api/documents";
import { createStyles, spacing } from "@/core/theme";
import { Icon, Sheet, type SheetController, Text, Touchable } from "@/shared/components";

import { BlockPreviewList } from "../BlockPreviewList";
import { listSections } from "../outline";

interface ContentsSheetProps {
  controller: SheetController;
  document: DraftDocument;
  onSelect: (rowKey: string) => void;
}

export function ContentsSheet(props: ContentsSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet controller={props.controller} title={t("drafting.sections.contents")}>
      <ContentsList {...props} />
    </Sheet>
  );
}

/** The detailed description is long and has no subheadings, so its paragraphs are listed too. */
function ContentsList({ controller, document, onSelect }: ContentsSheetProps): ReactNode {
  const styles = useStyles();
  const { closeThen } = controller;
  const selectRow = useCallback(
    (rowKey: string) => closeThen(() => onSelect(rowKey)),
    [closeThen, onSelect],
  );
  return listSections(document).map(({ key, kind, heading, paragraphs }) => (
    <Fragment key={key}>
      <Touchable onPress={() => selectRow(key)} style={styles.section}>
        <Text variant="label" language={document.body.language} style={styles.heading}>
          {heading}
        </Text>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Touchable>
      {kind === "detailed_description" && (
        <BlockPreviewList document={document} blocks={paragraphs} onSelect={selectRow} />
      )}
    </Fragment>
  ));
}

const useStyles = createStyles((colors) => ({
  section: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  heading: { flex: 1, fontSize: 13, fontWeight: "700" },
}));
