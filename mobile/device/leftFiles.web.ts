/** A browser keeps no copy of what was downloaded or picked. */
export function forgetFiles() {}
