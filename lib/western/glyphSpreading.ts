import { normalizeDegrees } from "@/lib/astronomy/angles";

/** Adjacent glyphs in zodiac order. In a cluster that crosses 0° Aries, longitudes continue past 360°. */
type Cluster = { inputIndex: number; longitude: number }[];

/** A cluster's glyphs are drawn `spacingDegrees` apart, centred on their mean longitude. */
function computeClusterStart(cluster: Cluster, spacingDegrees: number): number {
  const meanLongitude = cluster.reduce((sum, glyph) => sum + glyph.longitude, 0) / cluster.length;
  return meanLongitude - ((cluster.length - 1) * spacingDegrees) / 2;
}

/** Returns the cluster after `index` around the circle. After the last comes the first, one revolution later. */
function getNextCluster(clusters: Cluster[], index: number): Cluster {
  return clusters[index + 1] ?? clusters[0].map((glyph) => ({ ...glyph, longitude: glyph.longitude + 360 }));
}

function mergeOverlappingClusters(clusters: Cluster[], spacingDegrees: number): Cluster[] {
  if (clusters.length <= 1) return clusters;

  const overlapIndex = clusters.findIndex((cluster, index) => {
    const firstFreeLongitude = computeClusterStart(cluster, spacingDegrees) + cluster.length * spacingDegrees;
    return computeClusterStart(getNextCluster(clusters, index), spacingDegrees) < firstFreeLongitude;
  });
  if (overlapIndex === -1) return clusters;

  const absorbedIndex = (overlapIndex + 1) % clusters.length;
  const mergedClusters = clusters
    .map((cluster, index) => (index === overlapIndex ? [...cluster, ...getNextCluster(clusters, index)] : cluster))
    .filter((_, index) => index !== absorbedIndex);
  return mergeOverlappingClusters(mergedClusters, spacingDegrees);
}

/**
 * Returns the longitude at which to draw the glyph of each of `longitudes`, in the same array order. Glyphs keep
 * their order around the circle, stay at least `minSpacingDegrees` apart, and move only when they would overlap.
 * @throws RangeError when the glyphs do not fit in 360°.
 */
export function spreadGlyphs(longitudes: number[], minSpacingDegrees: number): number[] {
  const maxSpacingDegrees = 360 / longitudes.length;
  if (minSpacingDegrees > maxSpacingDegrees) {
    throw new RangeError(`minSpacingDegrees must be at most ${maxSpacingDegrees}; received ${minSpacingDegrees}`);
  }

  const singleGlyphClusters = longitudes
    .map((longitude, inputIndex) => ({ inputIndex, longitude }))
    .sort((first, second) => first.longitude - second.longitude)
    .map((glyph) => [glyph]);

  const drawnLongitudes = [...longitudes];
  for (const cluster of mergeOverlappingClusters(singleGlyphClusters, minSpacingDegrees)) {
    const startLongitude = computeClusterStart(cluster, minSpacingDegrees);
    cluster.forEach(({ inputIndex }, indexInCluster) => {
      drawnLongitudes[inputIndex] = normalizeDegrees(startLongitude + indexInCluster * minSpacingDegrees);
    });
  }
  return drawnLongitudes;
}
