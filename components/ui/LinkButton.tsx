import type { ReactNode } from "react";
import { Linking } from "react-native";

import { useAsyncAction } from "@/hooks/useAsyncAction";

import { Button } from "./Button";
import { Notice } from "./Notice";

interface LinkButtonProps {
  label: string;
  url: string;
  /** Shown when no installed app can open `url`. */
  failureMessage: string;
}

/** Opens `url` outside the app. */
export function LinkButton({ label, url, failureMessage }: LinkButtonProps): ReactNode {
  const { run: openUrl, hasFailed } = useAsyncAction(() => Linking.openURL(url));
  return (
    <>
      <Button variant="tinted" icon="open-outline" label={label} onPress={openUrl} />
      {hasFailed && <Notice kind="error" message={failureMessage} />}
    </>
  );
}
