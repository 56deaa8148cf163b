/**
 * The system's own formatter, for every date that is shown. On a phone, `intlPolyfills` then replaces the global one
 * with one that knows only English and, unless given a zone, UTC.
 */
export const SystemDateFormat = Intl.DateTimeFormat;
