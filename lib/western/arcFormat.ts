import { formatTwoDigits } from "@/lib/calendar/solarDate";

/**
 * Formats a non-negative angle as degrees and arcminutes, such as 24°05'. It truncates, because rounding could show
 * a planet at 30° of its sign. The apostrophe stands for the prime, which the app's fonts lack.
 */
export function formatArc(degrees: number): string {
  return `${Math.floor(degrees)}°${formatTwoDigits(Math.floor((degrees % 1) * 60))}'`;
}
