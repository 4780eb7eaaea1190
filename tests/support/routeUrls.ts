import { readdirSync } from "node:fs";
import path from "node:path";

/** Returns one URL for each route file, with `segmentValue` as the value of each dynamic segment. */
export function listRouteUrls(segmentValue = "1") {
  return readdirSync("app", { recursive: true })
    .filter((filePath) => filePath.endsWith(".tsx") && !filePath.endsWith("_layout.tsx"))
    .map((filePath) => filePath.replace(".tsx", "").split(path.sep))
    .map((segments) => segments.filter((segment) => segment !== "index" && !segment.startsWith("(")))
    .map((segments) => `/${segments.join("/")}`.replace(/\[\w+\]/g, segmentValue));
}
