import { PLANET_IDS, type PlanetId } from "@/lib/astronomy/planets";
import type { Aspect } from "@/lib/western/aspects";

import { DIAGRAM_SIZE, type Point } from "./diagramGeometry";

/** Each point is the centre of a cell. */
export interface AspectGridLayout {
  cellSize: number;
  headers: (Point & { planet: PlanetId })[];
  /** A column holds the aspects of one `firstPlanet`, and a row those of one `secondPlanet`. */
  cells: (Point & { aspect: Aspect | undefined })[];
}

function getCellCenter(columnIndex: number, rowIndex: number, cellSize: number): Point {
  return { x: (columnIndex + 0.5) * cellSize, y: (rowIndex + 0.5) * cellSize };
}

function findAspect(aspects: Aspect[], columnPlanet: PlanetId, rowPlanet: PlanetId): Aspect | undefined {
  return aspects.find(({ firstPlanet, secondPlanet }) => firstPlanet === columnPlanet && secondPlanet === rowPlanet);
}

/** The aspects within one chart: a triangle with the planets on its diagonal. */
export function computeTriangularGrid(aspects: Aspect[]): AspectGridLayout {
  const cellSize = DIAGRAM_SIZE / PLANET_IDS.length;
  return {
    cellSize,
    headers: PLANET_IDS.map((planet, index) => ({ planet, ...getCellCenter(index, index, cellSize) })),
    cells: PLANET_IDS.flatMap((rowPlanet, rowIndex) =>
      PLANET_IDS.slice(0, rowIndex).map((columnPlanet, columnIndex) => ({
        aspect: findAspect(aspects, columnPlanet, rowPlanet),
        ...getCellCenter(columnIndex, rowIndex, cellSize),
      })),
    ),
  };
}

/** The aspects between two charts: a square under a header row and beside a header column. */
export function computeCrossGrid(aspects: Aspect[]): AspectGridLayout {
  const cellSize = DIAGRAM_SIZE / (PLANET_IDS.length + 1);
  return {
    cellSize,
    headers: PLANET_IDS.flatMap((planet, index) => [
      { planet, ...getCellCenter(index + 1, 0, cellSize) },
      { planet, ...getCellCenter(0, index + 1, cellSize) },
    ]),
    cells: PLANET_IDS.flatMap((rowPlanet, rowIndex) =>
      PLANET_IDS.map((columnPlanet, columnIndex) => ({
        aspect: findAspect(aspects, columnPlanet, rowPlanet),
        ...getCellCenter(columnIndex + 1, rowIndex + 1, cellSize),
      })),
    ),
  };
}
