import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Circle, Path } from "react-native-svg";

import { COLORS } from "@/constants/colors";
import { BRANCH_IDS } from "@/lib/calendar/stemBranch";

import { Diagram, DiagramText } from "../diagram/Diagram";
import { formatPoint, getPolarPoint, type Point } from "../diagram/geometry";
import { RingSector } from "../diagram/RingSector";

const RING_INNER_RADIUS = 76;
const CHORD_RADIUS = 68;
const TRINE_OFFSETS = [0, 4, 8];

function getBranchPoint(branch: number): Point {
  return getPolarPoint(CHORD_RADIUS, branch / BRANCH_IDS.length);
}

function formatPolygonPath(branches: number[]): string {
  return `M${branches.map((branch) => formatPoint(getBranchPoint(branch))).join("L")}Z`;
}

interface ZodiacWheelProps {
  firstBranch: number;
  secondBranch: number;
}

/** Joins the partners' signs on the wheel of twelve, and outlines the trine of each. */
export function ZodiacWheel({ firstBranch, secondBranch }: ZodiacWheelProps): ReactNode {
  const { t } = useTranslation("household");
  const signNames = BRANCH_IDS.map((id) => t(`zodiacSigns.${id}`));
  const partnerBranches = [...new Set([firstBranch, secondBranch])];
  return (
    <Diagram label={t("couple.wheel.description", { first: signNames[firstBranch], second: signNames[secondBranch] })}>
      {signNames.map((signName, branch) => {
        const color = partnerBranches.includes(branch) ? "couple" : undefined;
        return (
          <RingSector
            key={signName}
            index={branch}
            sectorCount={signNames.length}
            innerRadius={RING_INNER_RADIUS}
            color={color}
          >
            <DiagramText y={4} color={color ?? "tertiary"}>
              {signName}
            </DiagramText>
          </RingSector>
        );
      })}
      {partnerBranches.map((branch) => (
        <Path
          key={branch}
          d={formatPolygonPath(TRINE_OFFSETS.map((offset) => branch + offset))}
          fill={COLORS.good}
          fillOpacity={0.05}
          stroke={COLORS.good}
          strokeOpacity={0.4}
          strokeDasharray="3 4"
        />
      ))}
      <Path d={formatPolygonPath(partnerBranches)} stroke={COLORS.couple} strokeWidth={2} />
      {partnerBranches.map((branch) => {
        const { x, y } = getBranchPoint(branch);
        return <Circle key={branch} cx={x} cy={y} r={4.5} fill={COLORS.couple} />;
      })}
    </Diagram>
  );
}
