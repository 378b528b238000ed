import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from "@/core/theme";
import {
  Icon,
  NUMBER_BADGE_SIZE,
  NumberBadge,
  Row,
  TextButton,
  Touchable,
} from "@/shared/components";

import { BLOCK_PADDING, type BlockRowProps, BlockTouchable } from "../BlockTouchable";
import { ClaimConnectors, getIndent } from "./ClaimConnectors";
import { ClaimText } from "./ClaimText";
import type { ClaimNode } from "./claimTree";

interface ClaimRowProps extends BlockRowProps {
  node: ClaimNode;
  onToggle: (claimId: string) => void;
}

export const ClaimRow = memo(function ClaimRow({
  node,
  onPress,
  onToggle,
  ...textProps
}: ClaimRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasDependents = node.descendantCount > 0;
  const indent = getIndent(node.ancestorLines.length);
  return (
    <View>
      <BlockTouchable onPress={() => onPress(node.id)}>
        <Row
          gap="md"
          align="flex-start"
          style={[{ marginLeft: indent }, hasDependents && styles.parent]}
        >
          <View role="img" aria-label={t("findings.claim", { number: node.number })}>
            <NumberBadge number={node.number} isFilled={node.parentNumbers.length === 0} />
          </View>
          <ClaimText node={node} {...textProps} />
        </Row>
      </BlockTouchable>
      {node.isCollapsed && (
        <TextButton
          label={t("drafting.claims.showDependents", { count: node.descendantCount })}
          onPress={() => onToggle(node.id)}
          style={{ marginLeft: indent + NUMBER_BADGE_SIZE + spacing.md, marginBottom: 0 }}
        />
      )}
      <ClaimConnectors node={node} />
      {hasDependents && <CollapseButton node={node} onToggle={onToggle} />}
    </View>
  );
});

/** Drawn on the line below the claim's badge. Its touch area includes the badge. */
function CollapseButton({ node, onToggle }: Pick<ClaimRowProps, "node" | "onToggle">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t("drafting.claims.dependentsOf", { number: node.number })}
      aria-expanded={!node.isCollapsed}
      feedback="opacity"
      onPress={() => onToggle(node.id)}
      style={[styles.collapseButton, { left: getIndent(node.ancestorLines.length) }]}
    >
      <View style={styles.collapseIcon}>
        <Icon icon={node.isCollapsed ? Plus : Minus} size={11} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  // Leaves room for the collapse button beside a one-line claim.
  parent: { minHeight: MIN_TOUCH_SIZE },
  collapseButton: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    marginLeft: (NUMBER_BADGE_SIZE - MIN_TOUCH_SIZE) / 2,
    paddingTop: BLOCK_PADDING + NUMBER_BADGE_SIZE + 6,
    alignItems: "center",
  },
  collapseIcon: {
    padding: 2,
    borderWidth: 1,
    borderRadius: radius.full,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
