/** The undertakings that the almanac's general verdict "mọi việc" covers, most requested first. */
// prettier-ignore
export const MAJOR_ACTIVITIES = [
  "wedding", "opening", "groundbreaking", "movingIn", "purchase", "travel", "contract",
  "construction", "roofing", "burial", "wealth", "takingOffice", "study",
] as const;

export const ACTIVITIES = [...MAJOR_ACTIVITIES, "worship", "medical", "lawsuit", "demolition"] as const;
export type Activity = (typeof ACTIVITIES)[number];

/** Activities as the rule tables list them. `all` stands for `MAJOR_ACTIVITIES`. */
export type ActivityList = readonly (Activity | "all")[];

/** A set of activities, with bit `n` for `ACTIVITIES[n]`. Each day takes the union of about 25 such sets. */
export type ActivityMask = number;

/** What an officer, a star or a taboo day contributes to the advice for a day. */
export interface ActivityEffect {
  favoursMask: ActivityMask;
  avoidsMask: ActivityMask;
}

export const MAJOR_ACTIVITIES_MASK: ActivityMask = (1 << MAJOR_ACTIVITIES.length) - 1;

function createActivityMask(activities: ActivityList): ActivityMask {
  return activities.reduce(
    (mask, activity) => mask | (activity === "all" ? MAJOR_ACTIVITIES_MASK : 1 << ACTIVITIES.indexOf(activity)),
    0,
  );
}

export function createActivityEffect(lists: { favours?: ActivityList; avoids?: ActivityList }): ActivityEffect {
  return { favoursMask: createActivityMask(lists.favours ?? []), avoidsMask: createActivityMask(lists.avoids ?? []) };
}

export function hasActivity(mask: ActivityMask, activity: Activity): boolean {
  return (mask & (1 << ACTIVITIES.indexOf(activity))) !== 0;
}

export function listActivities(mask: ActivityMask): Activity[] {
  return ACTIVITIES.filter((_, index) => (mask & (1 << index)) !== 0);
}

/** Replaces the major activities with `all` when every one of them is present. */
export function abbreviateActivities(activities: readonly Activity[]): ActivityList {
  const mask = createActivityMask(activities);
  const hasEveryMajorActivity = (mask & MAJOR_ACTIVITIES_MASK) === MAJOR_ACTIVITIES_MASK;
  return hasEveryMajorActivity ? ["all", ...listActivities(mask & ~MAJOR_ACTIVITIES_MASK)] : activities;
}
