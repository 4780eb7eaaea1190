import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

interface TouchableProps extends PressableProps {
  /** Not a function: NativeWind drops a style function on a phone. */
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and the app's press feedback. */
export function Touchable({ className = "", ...props }: TouchableProps): ReactNode {
  return <Pressable role="button" className={`active:pressed ${className}`} {...props} />;
}
