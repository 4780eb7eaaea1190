import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { BRANCH } from "@/lib/ziwei/branches";
import { VOID_IDS } from "@/lib/ziwei/voids";
import type { ZiWeiChart } from "@/lib/ziwei/ziWeiChart";

interface PalaceGridProps extends PropsWithChildren {
  renderCell: (branch: number) => ReactNode;
  voids?: ZiWeiChart["voids"];
}

function CellRow({ branches, renderCell }: { branches: number[] } & Pick<PalaceGridProps, "renderCell">): ReactNode {
  return (
    <View className="grow flex-row justify-between">
      {branches.map((branch) => (
        <View key={branch} className="min-h-28 w-1/4 px-px py-0.5">
          {renderCell(branch)}
        </View>
      ))}
    </View>
  );
}

/** Labels the voids on the line between two rows. `branches` has one branch of the left, middle and right pair. */
function VoidRow({ branches, voids }: { branches: number[] } & Pick<PalaceGridProps, "voids">): ReactNode {
  const { t } = useTranslation("ziwei");
  return (
    <View aria-hidden className="pointer-events-none z-10 -mb-1 -mt-2 h-4 flex-row justify-between">
      {branches.map((branch) => (
        <View key={branch} className="w-1/4 flex-row items-center justify-center gap-px">
          {VOID_IDS.filter((voidId) => voids?.[voidId].includes(branch)).map((voidId) => (
            <View key={voidId} className="rounded-full bg-charts px-1">
              <Text variant="cellStrong" color="canvas">
                {t(`concepts.${voidId}`)}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** The traditional 4×4 layout: the branches run clockwise from Tỵ at the top left, around `children`. */
export function PalaceGrid({ renderCell, voids, children }: PalaceGridProps): ReactNode {
  return (
    <View className="-mx-3">
      <CellRow branches={[BRANCH.snake, BRANCH.horse, BRANCH.goat, BRANCH.monkey]} renderCell={renderCell} />
      <VoidRow branches={[BRANCH.snake, BRANCH.horse, BRANCH.monkey]} voids={voids} />
      <View className="flex-row">
        <View className="w-full">
          <CellRow branches={[BRANCH.dragon, BRANCH.rooster]} renderCell={renderCell} />
          <CellRow branches={[BRANCH.cat, BRANCH.dog]} renderCell={renderCell} />
        </View>
        {/* The margin moves the centre over the two rows. Unlike an absolute position, it lets large text stretch them. */}
        <View className="w-1/2 justify-center p-2" style={{ marginLeft: "-75%" }}>
          {children}
        </View>
      </View>
      <VoidRow branches={[BRANCH.tiger, BRANCH.rat, BRANCH.pig]} voids={voids} />
      <CellRow branches={[BRANCH.tiger, BRANCH.buffalo, BRANCH.rat, BRANCH.pig]} renderCell={renderCell} />
    </View>
  );
}
