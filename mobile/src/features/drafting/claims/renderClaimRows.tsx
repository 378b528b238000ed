import type { ReactElement } from "react";
import { View } from "react-native";

import type { DraftDocument } from "@/core/api/documents";
import { spacing } from "@/core/theme";
import { AddClaimButton } from "@/features/editor";

import { groupFindingsByBlock } from "../outline";
import type { DraftNavigation } from "../useDraftNavigation";
import { ClaimRow } from "./ClaimRow";

export function renderClaimRows(
  document: DraftDocument,
  { claimNodes, toggleClaim }: DraftNavigation,
  onPressBlock: (blockId: string) => void,
): ReactElement[] {
  const { claims, language } = document.body;
  const findingsByBlock = groupFindingsByBlock(document);
  const claimRows = claimNodes.flatMap((node) => {
    const claim = claims[node.number - 1];
    if (!claim) return [];
    return (
      <ClaimRow
        key={node.id}
        node={node}
        block={claim}
        findings={findingsByBlock.get(node.id)}
        language={language}
        onPress={onPressBlock}
        onToggle={toggleClaim}
      />
    );
  });
  return [
    <View key="top-margin" style={{ height: spacing.sm }} />,
    ...claimRows,
    <View key="add-claim" style={{ marginTop: spacing.lg }}>
      <AddClaimButton document={document} />
    </View>,
  ];
}
