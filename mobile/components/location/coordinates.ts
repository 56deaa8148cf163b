import type { Point } from '@sales-crm/core/location/schema';

/** With points whatever the locale, as every map reads them. Five places are about a metre. */
export const formatCoordinates = (point: Point | null) => point && `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;

export const pointOf = ({ lat, lng }: { lat?: number | null; lng?: number | null }): Point | null =>
  typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
