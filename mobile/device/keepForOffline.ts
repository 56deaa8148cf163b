/** A phone already holds the app and keeps its data. */
export function keepForOffline() {}
