// Runs every generator in alphabetical order, which puts the city names before the font subset that covers them.
import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";

const generatorFileNames = readdirSync("scripts").filter((fileName) => fileName.startsWith("generate"));

for (const fileName of generatorFileNames.sort()) {
  console.log(fileName);
  execFileSync(process.execPath, ["--import", "tsx", `scripts/${fileName}`], { stdio: "inherit" });
}
