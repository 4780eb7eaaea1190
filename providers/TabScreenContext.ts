import { createContext } from "react";

/** True inside the four tabs, whose screens have no back button and scroll under the floating tab bar. */
export const TabScreenContext = createContext(false);
