import CreditCard from "lucide-react-native/icons/credit-card";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "@/core/auth";
import { spacing } from "@/core/theme";
import { isRenewing, useCheckout, useSubscriptionQuery } from "@/features/plans";
import {
  BulletList,
  Button,
  DisabledReason,
  InlineError,
  NavigationBar,
  Notice,
  PageTitle,
  Screen,
  ScrollBody,
  Text,
  TextButton,
  TextField,
  useOfflineReason,
} from "@/shared/components";

import { useDeleteAccountMutation } from "./hooks";

const CONSEQUENCES = ["projects", "credits", "devices"] as const;

function normalizeWord(text: string): string {
  return text.normalize("NFKC").trim().toUpperCase();
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const [typedWord, setTypedWord] = useState("");
  const deleteAccount = useDeleteAccountMutation();
  const word = t("account.deletion.word");
  const isConfirmed = normalizeWord(typedWord) === normalizeWord(word);
  const disabledReason =
    useOfflineReason() ?? (isConfirmed ? undefined : t("account.deletion.unconfirmed", { word }));
  const footer = (
    <>
      <InlineError error={deleteAccount.error} />
      <Button
        variant="destructive"
        label={t("account.deletion.confirm")}
        disabled={disabledReason !== undefined}
        isLoading={deleteAccount.isPending}
        onPress={deleteAccount.mutate}
      />
      <DisabledReason reason={disabledReason} />
    </>
  );
  return (
    <Screen header={<NavigationBar />} footer={footer}>
      <ScrollBody style={{ gap: spacing.lg }}>
        <PageTitle title={t("account.deletion.title")} subtitle={email} />
        <Text variant="heading">{t("account.deletion.warning")}</Text>
        <BulletList
          items={CONSEQUENCES.map((name) => t(`account.deletion.consequences.${name}`))}
        />
        <SubscriptionWarning />
        <TextField
          label={t("account.deletion.label", { word })}
          placeholder={word}
          value={typedWord}
          onChangeText={setTypedWord}
          autoCapitalize="characters"
          autoComplete="off"
          enterKeyHint="done"
        />
      </ScrollBody>
    </Screen>
  );
}

/** Shown unless the user is known to have no plan that renews. */
function SubscriptionWarning(): ReactNode {
  const { t } = useTranslation();
  const subscription = useSubscriptionQuery().data;
  const checkout = useCheckout();
  const isOffline = useOfflineReason() !== undefined;
  if (subscription !== undefined && !isRenewing(subscription)) return null;
  return (
    <Notice
      icon={CreditCard}
      tone="warning"
      title={t("account.deletion.subscriptionTitle")}
      message={t("account.deletion.subscriptionMessage")}
    >
      <TextButton
        label={t("plans.manage")}
        disabled={isOffline}
        onPress={() => checkout.sendRequest({ kind: "manage" })}
      />
      <InlineError error={checkout.error} />
    </Notice>
  );
}
