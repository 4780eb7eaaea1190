import type { Clock } from "./clock";
import type { PagerComponent } from "./pager";
import type { RandomSource } from "./randomSource";

/** Everything that differs between the production app, the dev entries and the tests. */
export interface Services {
  clock: Clock;
  randomSource: RandomSource;
  Pager: PagerComponent;
}
