import { inTeam, type Reading } from '../database/reading';
import { CHECK_IN_RADIUS_M, EARTH_RADIUS_M, metresBetween, radians } from './rules';
import type { Point } from './schema';

const LATITUDE_SPAN = CHECK_IN_RADIUS_M / (EARTH_RADIUS_M * radians(1));

/** The team's nearest customer within the check-in radius. */
export async function findNearestAccount(reading: Reading, point: Point) {
  // A band of latitude holds few customers, and unlike a box it needs no care at the poles or the date line.
  const inBand = await reading.db
    .selectFrom('accounts')
    .select(['id', 'name', 'lat', 'lng'])
    .where('orgId', '=', reading.org.id)
    .where('deletedAt', 'is', null)
    .where(inTeam(reading, 'ownerId'))
    .where((eb) => eb.between('lat', point.lat - LATITUDE_SPAN, point.lat + LATITUDE_SPAN))
    .where('lng', 'is not', null)
    .$narrowType<Point>()
    .execute();
  const [nearest] = inBand
    .map((account) => ({ ...account, metres: metresBetween(point, account) }))
    .sort((a, b) => a.metres - b.metres);
  return nearest && nearest.metres <= CHECK_IN_RADIUS_M ? nearest : null;
}
