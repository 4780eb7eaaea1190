import { abbreviateActivities, MAJOR_ACTIVITIES } from "./activities";

describe("abbreviateActivities", () => {
  test("replaces the complete set of major activities with all", () => {
    expect(abbreviateActivities([...MAJOR_ACTIVITIES, "lawsuit"])).toEqual(["all", "lawsuit"]);
  });

  test("keeps the list when one major activity is missing", () => {
    const activities = MAJOR_ACTIVITIES.slice(1);
    expect(abbreviateActivities(activities)).toEqual(activities);
  });
});
