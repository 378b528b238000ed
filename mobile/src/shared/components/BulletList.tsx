import type { ReactNode } from "react";

import type { Language } from "@/core/i18n";

import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface BulletListProps {
  items: string[];
  language?: Language;
}

export function BulletList({ items, language }: BulletListProps): ReactNode {
  return (
    <Column gap="xs">
      {items.map((item, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Text aria-hidden color="textMuted" language="en">
            •
          </Text>
          <Text color="textSecondary" language={language} style={{ flex: 1 }}>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
