import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { routes } from "@/core/navigation";
import { createStyles, spacing } from "@/core/theme";
import {
  Column,
  Icon,
  NumberBadge,
  Quote,
  Tag,
  Text,
  Touchable,
  useSheet,
} from "@/shared/components";

import { type AnswerProps, AnswerSheet } from "./AnswerSheet";

/** An added answer is part of the project's description, so it is edited there. */
export function QuestionRow({ isAdded, ...props }: AnswerProps & { isAdded: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet();
  const { run, number, question } = props;
  const answer = props.answer.trim();
  const openDescription = (): void => router.push(routes.projectDescription(run.projectId));
  return (
    <>
      <Touchable onPress={isAdded ? openDescription : sheet.open} style={styles.row}>
        <NumberBadge number={number} isFilled={isAdded} />
        <Column fill gap="sm">
          <Text language={run.outputLanguage}>{question}</Text>
          {!!answer && <Quote text={answer} numberOfLines={4} />}
          {isAdded && <Tag tone="success" icon={Check} label={t("drafting.questions.added")} />}
          {!isAdded && !!answer && <Tag icon={PenLine} label={t("drafting.questions.notAdded")} />}
        </Column>
        <Column style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Column>
      </Touchable>
      <AnswerSheet controller={sheet} {...props} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  chevron: { justifyContent: "center" },
}));
