import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/core/api";
import type { DraftDocument } from "@/core/api/documents";
import {
  Button,
  Column,
  InlineError,
  Quote,
  SelectableRow,
  Sheet,
  type SheetController,
  Text,
} from "@/shared/components";

import { type BlockDetails, formatNumberRanges } from "../blocks";
import { useOperationMutation } from "../sync/operations";
import { findClaimActions } from "./availability";

interface DeleteBlockSheetProps {
  controller: SheetController;
  document: DraftDocument;
  block: BlockDetails;
}

export function DeleteBlockSheet({
  controller,
  document,
  block,
}: DeleteBlockSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useOperationMutation(document);
  const [choice, setChoice] = useState<Schemas["DependentAction"]>("reparent");
  const { dependentNumbers = [], parentNumbers = [] } = findClaimActions(document, block.id) ?? {};
  const count = dependentNumbers.length;
  const hasChoice = count > 0 && parentNumbers.length > 0;
  const dependents = hasChoice ? choice : "delete";
  const deletesSeveral = count > 0 && dependents === "delete";

  const footer = (
    <>
      <InlineError error={error} />
      <Button
        variant="destructive"
        label={
          deletesSeveral
            ? t("editor.delete.confirmSeveral", { total: count + 1 })
            : t("common.delete")
        }
        isLoading={isPending}
        onPress={() =>
          mutate(
            { type: "delete", blockId: block.id, baseText: block.text, dependents },
            { onSuccess: controller.close },
          )
        }
      />
      <Button
        variant="plain"
        label={t("common.cancel")}
        disabled={isPending}
        onPress={controller.close}
      />
    </>
  );
  return (
    <Sheet
      controller={controller}
      title={t("editor.delete.title", { block: block.label.toLowerCase() })}
      footer={footer}
      isLocked={isPending}
    >
      <Column gap="md">
        {!!block.text && (
          <Quote text={block.text} language={document.body.language} numberOfLines={3} />
        )}
        <Text color="textSecondary">
          {count === 0
            ? t("editor.delete.message")
            : t(hasChoice ? "editor.delete.dependents" : "editor.delete.orphans", {
                count,
                numbers: formatNumberRanges(dependentNumbers),
              })}
        </Text>
      </Column>
      {hasChoice && (
        <View role="radiogroup">
          <SelectableRow
            label={t("editor.delete.reparent", {
              count,
              numbers: formatNumberRanges(parentNumbers),
            })}
            isSelected={choice === "reparent"}
            onPress={() => setChoice("reparent")}
          />
          <SelectableRow
            label={t("editor.delete.cascade", { count })}
            isSelected={choice === "delete"}
            onPress={() => setChoice("delete")}
          />
        </View>
      )}
    </Sheet>
  );
}
