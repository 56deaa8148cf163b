import type { Point } from '@sales-crm/core/location/schema';

/** With points whatever the locale, as every map reads them. Five places are about a metre. */
export const formatCoordinates = ({ lat, lng }: Point) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
