import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useClientConfig } from "@/core/config/clientConfig";
import { spacing } from "@/core/theme";
import { LegalLinks } from "@/features/plans";
import {
  ListRow,
  NavigationBar,
  PageTitle,
  Screen,
  ScrollBody,
  SectionTitle,
  Text,
} from "@/shared/components";

const DATA_CATEGORIES = ["contact", "content", "purchases", "identifiers", "usage"] as const;
const DATA_SECTIONS = ["provider", "device", "deletion"] as const;
const DISCLAIMER_SECTIONS = ["advice", "guarantee", "drafts", "signals", "exam", "filing"] as const;

interface InformationPageProps {
  name: "yourData" | "disclaimer";
  children: ReactNode;
}

function InformationPage({ name, children }: InformationPageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationBar />}>
      <ScrollBody>
        <PageTitle title={t(`account.${name}.title`)} />
        <Text variant="document" style={{ marginTop: spacing.lg }}>
          {t(`account.${name}.intro`)}
        </Text>
        {children}
        <View style={{ marginTop: spacing.xl }}>
          <LegalLinks />
        </View>
      </ScrollBody>
    </Screen>
  );
}

export function YourDataScreen(): ReactNode {
  const { t } = useTranslation();
  const provider = useClientConfig().aiProviderName;
  return (
    <InformationPage name="yourData">
      <SectionTitle title={t("account.yourData.collected")} />
      {DATA_CATEGORIES.map((name) => (
        <ListRow
          key={name}
          title={t(`account.yourData.${name}.title`)}
          subtitle={t(`account.yourData.${name}.text`)}
        />
      ))}
      {DATA_SECTIONS.map((name) => (
        <Fragment key={name}>
          <SectionTitle title={t(`account.yourData.${name}.title`)} />
          <Text color="textSecondary">{t(`account.yourData.${name}.text`, { provider })}</Text>
        </Fragment>
      ))}
    </InformationPage>
  );
}

export function DisclaimerScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <InformationPage name="disclaimer">
      {DISCLAIMER_SECTIONS.map((name) => (
        <Fragment key={name}>
          <SectionTitle title={t(`account.disclaimer.${name}.title`)} />
          <Text color="textSecondary">{t(`account.disclaimer.${name}.text`)}</Text>
        </Fragment>
      ))}
    </InformationPage>
  );
}
