import { v5, v7 } from 'uuid';

const NAMESPACE = '3f0c7a52-8d1e-4b69-9c35-6e2a41d7b8f0';

/** The id of a row that follows from a cause, the same on the phone and on the server. */
export const derivedId = (...cause: string[]) => v5(cause.join('/'), NAMESPACE);

/**
 * A new id. Ids in time order land side by side in each index, so a commit writes fewer pages.
 * A phone has no global `crypto`, and passes 16 random bytes.
 */
export const timeOrderedId = (random?: Uint8Array) => v7(random && { random });
