import { useRef, useState } from "react";

interface AsyncAction<Arguments extends unknown[]> {
  /** Starts the action unless it is running, so a double tap runs it once. Never rejects. */
  run: (...args: Arguments) => Promise<void>;
  isRunning: boolean;
  /** True when the last run rejected. The caller must show that to the user. */
  hasFailed: boolean;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const [status, setStatus] = useState<"idle" | "running" | "failed">("idle");
  // A second tap can arrive before `status` has rendered.
  const isRunningRef = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus("running");
    try {
      await action(...args);
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
    isRunningRef.current = false;
  }

  return { run, isRunning: status === "running", hasFailed: status === "failed" };
}
