import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { createStyles, MIN_TOUCH_SIZE, spacing } from "@/core/theme";

import { TabList } from "./TabList";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface UnderlineTabsProps<Value> {
  tabs: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Scrolls sideways when long labels or large text do not fit. */
export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.content}
      >
        <TabList style={styles.list}>
          {tabs.map((tab) => {
            const isSelected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                feedback="opacity"
                onPress={() => onChange(tab.value)}
                style={styles.target}
              >
                <View style={[styles.tab, isSelected && styles.selected]}>
                  <Text
                    isBold={isSelected}
                    color={isSelected ? "text" : "textMuted"}
                    style={styles.label}
                  >
                    {tab.label}
                  </Text>
                  {!!tab.count && (
                    <Text variant="numericSmall" color="accent">
                      {tab.count}
                    </Text>
                  )}
                </View>
              </Touchable>
            );
          })}
        </TabList>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { borderBottomWidth: 1, borderColor: colors.text, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  list: { flexGrow: 1, flexDirection: "row" },
  target: { flexGrow: 1, alignItems: "center", paddingHorizontal: spacing.xs },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.text },
  label: { fontSize: 14 },
}));
