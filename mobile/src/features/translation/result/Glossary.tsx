import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/core/api";
import { createStyles, spacing } from "@/core/theme";
import { Divider, EmptyState, Row, SectionTitle, Text } from "@/shared/components";
import { MagnifierFigure } from "@/shared/figures";
import { formatNumber } from "@/shared/format";

interface GlossaryProps {
  translation: Schemas["Translation"];
}

export function Glossary({ translation }: GlossaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (translation.glossary.length === 0) {
    return (
      <EmptyState
        figure={<MagnifierFigure />}
        title={t("translation.terms.emptyTitle")}
        message={t("translation.terms.emptyMessage")}
      />
    );
  }
  return (
    <View>
      <Text variant="caption" color="textMuted" style={styles.hint}>
        {t("translation.terms.hint")}
      </Text>
      <GlossarySection translation={translation} origin="invention" />
      <GlossarySection translation={translation} origin="office" />
    </View>
  );
}

function GlossarySection({
  translation: { glossary, sourceLanguage, language },
  origin,
}: GlossaryProps & { origin: Schemas["GlossaryOrigin"] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = glossary.filter((entry) => entry.origin === origin);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t(`translation.terms.origins.${origin}`)}
        detail={formatNumber(entries.length)}
      />
      {entries.map(({ sourceTerm, targetTerm }) => (
        <Row key={sourceTerm} accessible gap="md" style={styles.entry}>
          <Text
            selectable
            variant="excerpt"
            color="textSecondary"
            language={sourceLanguage}
            style={styles.term}
          >
            {sourceTerm}
          </Text>
          <Divider variant="vertical" />
          <Text selectable variant="excerpt" language={language} style={styles.term}>
            {targetTerm}
          </Text>
        </Row>
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  hint: { marginTop: spacing.md },
  entry: { paddingVertical: 10, borderBottomWidth: 1, borderColor: colors.border },
  term: { flex: 1 },
}));
