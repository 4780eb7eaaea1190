import type { ReactNode } from "react";
import { View } from "react-native";

import { CardBack } from "./CardBack";

const CARD_WIDTH = 60;
const FAN_ANGLES_DEGREES = [-24, 24, -12, 12, 0];

/** The distance from the centre of a card to the point that the fan turns around. */
const FAN_RADIUS = 150;

/** A fan of face-down cards. */
export function DeckIllustration(): ReactNode {
  return (
    <View className="h-32 w-full items-center">
      {FAN_ANGLES_DEGREES.map((angleDegrees) => (
        <View
          key={angleDegrees}
          className="absolute"
          style={{
            transform: [{ translateY: FAN_RADIUS }, { rotate: `${angleDegrees}deg` }, { translateY: -FAN_RADIUS }],
          }}
        >
          <CardBack width={CARD_WIDTH} />
        </View>
      ))}
    </View>
  );
}
