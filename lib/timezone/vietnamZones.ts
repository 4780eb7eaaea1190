/** Vietnam north of the 17th parallel. The id comes from IANA's `backzone` file. */
const NORTH_VIETNAM_ZONE_ID = "Asia/Hanoi";
export const SOUTH_VIETNAM_ZONE_ID = "Asia/Ho_Chi_Minh";

export function isVietnamZone(zoneId: string): boolean {
  return zoneId === NORTH_VIETNAM_ZONE_ID || zoneId === SOUTH_VIETNAM_ZONE_ID;
}
