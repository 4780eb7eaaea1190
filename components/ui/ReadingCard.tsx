import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { Text } from "./Text";

interface ReadingCardProps {
  title: string;
  subtitle?: string;
  body: string;
  /** A glyph or figure before the title. */
  leading?: ReactNode;
  /** A chip after the title. It moves to its own line when the title needs the width. */
  badge?: ReactNode;
  /** Details below the body. */
  children?: ReactNode;
}

/** One titled paragraph of a reading. */
export function ReadingCard({ title, subtitle, body, leading, badge, children }: ReadingCardProps): ReactNode {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text role="heading" variant="subheading" className="shrink">
              {title}
            </Text>
            {badge}
          </View>
          {subtitle !== undefined && (
            <Text variant="label" color="tertiary">
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      <Text color="secondary">{body}</Text>
      {children}
    </Card>
  );
}
