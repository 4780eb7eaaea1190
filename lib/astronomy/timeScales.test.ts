import { readCsvRecords } from "@/scripts/support/csv";

import { computeDeltaTSeconds } from "./timeScales";

test("computeDeltaTSeconds is within 0.5 s of Swiss Ephemeris in every month of 1900–2100", () => {
  const errorsSeconds = readCsvRecords("tests/fixtures/calendar/new-moons.csv").map((record) =>
    Math.abs(computeDeltaTSeconds(Date.parse(record.utc)) - Number(record.delta_t_seconds)),
  );

  expect(Math.max(...errorsSeconds)).toBeLessThan(0.5);
});
