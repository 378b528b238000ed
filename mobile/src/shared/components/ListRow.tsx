import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Language } from "@/core/i18n";
import { type ColorName, createStyles, spacing } from "@/core/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ListRowProps extends Pick<TouchableProps, "role" | "aria-checked" | "onLongPress"> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  language?: Language;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A second control. It stands outside the row's touch area, so screen readers reach both. */
  action?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = "textMuted",
  language,
  icon,
  leading,
  trailing,
  action,
  onPress,
  hasChevron = false,
  isDestructive = false,
  disabled = false,
  ...touchableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const enabledColor = isDestructive ? "accent" : "text";
  const color = disabled ? "textMuted" : enabledColor;
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.text}>
        <Text variant="heading" color={color} language={language} numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color={subtitleColor} language={language}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          disabled={disabled}
          style={styles.content}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: {
    flex: 1,
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
}));
