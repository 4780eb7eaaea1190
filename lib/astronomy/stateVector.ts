import { evaluatePoissonSeries, type PoissonSeries, type ValueAndRate } from "./poissonSeries";
import { DAYS_PER_CENTURY } from "./timeScales";

/**
 * A heliocentric position (au) and velocity (au per century) in the mean ecliptic and equinox of date.
 * A longitude does not depend on the velocity along z, so it is omitted.
 */
export interface StateVector {
  x: number;
  y: number;
  z: number;
  velocityX: number;
  velocityY: number;
}

/** Heliocentric spherical coordinates as series: angles in radians, `radius` in au. */
export interface OrbitSeries {
  longitude: PoissonSeries;
  latitude: PoissonSeries;
  radius: PoissonSeries;
}

interface OrbitState extends StateVector {
  /** Heliocentric, in radians. */
  longitude: ValueAndRate;
}

const LIGHT_SPEED_AU_PER_CENTURY = 173.1446327 * DAYS_PER_CENTURY;
/** Radians per century. */
const EARTH_MEAN_MOTION = 628.3076;

export function evaluateOrbitSeries(orbit: OrbitSeries, centuries: number): OrbitState {
  const longitude = evaluatePoissonSeries(orbit.longitude, centuries);
  const latitude = evaluatePoissonSeries(orbit.latitude, centuries);
  const radius = evaluatePoissonSeries(orbit.radius, centuries);

  const cosLongitude = Math.cos(longitude.value);
  const sinLongitude = Math.sin(longitude.value);
  const cosLatitude = Math.cos(latitude.value);
  const height = radius.value * Math.sin(latitude.value);
  const projectedRadius = radius.value * cosLatitude;
  const radialSpeed = radius.rate * cosLatitude - height * latitude.rate;
  const tangentialSpeed = projectedRadius * longitude.rate;
  return {
    x: projectedRadius * cosLongitude,
    y: projectedRadius * sinLongitude,
    z: height,
    velocityX: radialSpeed * cosLongitude - tangentialSpeed * sinLongitude,
    velocityY: radialSpeed * sinLongitude + tangentialSpeed * cosLongitude,
    longitude,
  };
}

/**
 * Returns the Sun's longitude as seen from Earth, corrected for aberration. Kepler's second law gives the distance
 * from the rate of `earthLongitude`, which avoids the radius series and changes the result by less than 0.01″.
 */
export function convertEarthToSunLongitude(earthLongitude: ValueAndRate): ValueAndRate {
  const { value, rate } = earthLongitude;
  const distanceAu = Math.sqrt(EARTH_MEAN_MOTION / rate);
  const lightTimeCenturies = distanceAu / LIGHT_SPEED_AU_PER_CENTURY;
  return { value: value + Math.PI - lightTimeCenturies * rate, rate };
}

/**
 * Returns the longitude of `body` as seen from `earth`, in radians from the mean equinox of date.
 * Moving the body back along its velocity relative to Earth corrects for both light time and aberration.
 */
export function computeGeocentricLongitude(body: StateVector, earth: StateVector): ValueAndRate {
  const offsetX = body.x - earth.x;
  const offsetY = body.y - earth.y;
  const velocityX = body.velocityX - earth.velocityX;
  const velocityY = body.velocityY - earth.velocityY;
  const lightTimeCenturies = Math.hypot(offsetX, offsetY, body.z - earth.z) / LIGHT_SPEED_AU_PER_CENTURY;

  const apparentX = offsetX - lightTimeCenturies * velocityX;
  const apparentY = offsetY - lightTimeCenturies * velocityY;

  // Earth accelerates towards the Sun during the light time, which delays Neptune's stations by four hours.
  const velocityChangePerAu = lightTimeCenturies * EARTH_MEAN_MOTION ** 2;
  const apparentVelocityX = velocityX - velocityChangePerAu * earth.x;
  const apparentVelocityY = velocityY - velocityChangePerAu * earth.y;
  return {
    value: Math.atan2(apparentY, apparentX),
    rate: (apparentX * apparentVelocityY - apparentY * apparentVelocityX) / (apparentX ** 2 + apparentY ** 2),
  };
}
