import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { DURATIONS_MS } from "@/constants/layout";
import type { DealtCard } from "@/lib/tarot/celticCross";

import { CardBack } from "./CardBack";
import { CardFace } from "./CardFace";

const PERSPECTIVE = 600;
const HALF_TURN_DEGREES = 180;

interface TwoSidedCardProps {
  card: DealtCard;
  width: number;
  isRevealed: boolean;
}

/** Flips around its vertical axis when `isRevealed` changes. */
export function TwoSidedCard({ card, width, isRevealed }: TwoSidedCardProps): ReactNode {
  const targetDegrees = isRevealed ? HALF_TURN_DEGREES : 0;
  const angleDegrees = useSharedValue(targetDegrees);

  useEffect(() => {
    angleDegrees.set(withTiming(targetDegrees, { duration: DURATIONS_MS.cardFlip }));
  }, [angleDegrees, targetDegrees]);

  const backStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angleDegrees.get()}deg` }],
  }));
  const faceStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angleDegrees.get() - HALF_TURN_DEGREES}deg` }],
  }));

  return (
    <View>
      <Animated.View style={[styles.side, backStyle]}>
        <CardBack width={width} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.side, faceStyle]}>
        <CardFace card={card} width={width} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ side: { backfaceVisibility: "hidden" } });
