import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "@/core/auth";
import { setLanguage, useLanguage } from "@/core/i18n";
import { routes } from "@/core/navigation";
import { type Appearance, usePreferences } from "@/core/storage/preferences";
import { spacing } from "@/core/theme";
import { useHasUnsyncedEdits } from "@/features/editor";
import {
  ConfirmSheet,
  LANGUAGE_OPTIONS,
  ListRow,
  NavigationBar,
  PageTitle,
  RadioGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  SegmentedControl,
  Text,
  useSheet,
} from "@/shared/components";

import { useSignOut } from "./hooks";

const APPEARANCES: Appearance[] = ["system", "light", "dark"];

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (
    <Screen header={<NavigationBar />}>
      <ScrollBody>
        <PageTitle title={t("account.settings.title")} />
        <SectionTitle title={t("common.language")} />
        <RadioGroup
          title={t("common.language")}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
        <Text variant="caption" color="textMuted" style={{ marginTop: spacing.sm }}>
          {t("account.settings.languageHint")}
        </Text>
        <SectionTitle title={t("account.settings.appearance")} />
        <SegmentedControl
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`account.settings.appearances.${value}`),
          }))}
          value={appearance}
          onChange={(value) => usePreferences.setState({ appearance: value })}
        />
        <SectionTitle title={t("common.tabs.account")} />
        <SignOutRow />
        <ListRow
          icon={Trash}
          title={t("account.deletion.title")}
          isDestructive
          hasChevron
          onPress={() => router.push(routes.deleteAccount)}
        />
      </ScrollBody>
    </Screen>
  );
}

function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const hasUnsyncedEdits = useHasUnsyncedEdits();
  const signOut = useSignOut();
  const warningSheet = useSheet();
  return (
    <>
      <ListRow
        icon={LogOut}
        title={t("account.signOut.title")}
        subtitle={email}
        onPress={warningSheet.open}
      />
      <ConfirmSheet
        controller={warningSheet}
        title={t(hasUnsyncedEdits ? "account.signOut.unsyncedTitle" : "account.signOut.question")}
        message={t(
          hasUnsyncedEdits ? "account.signOut.unsyncedMessage" : "account.signOut.message",
        )}
        confirmLabel={t(hasUnsyncedEdits ? "account.signOut.confirm" : "account.signOut.title")}
        isDestructive={hasUnsyncedEdits}
        onConfirm={() => warningSheet.closeThen(signOut)}
      />
    </>
  );
}
