import { v5 } from 'uuid';

const NAMESPACE = '3f0c7a52-8d1e-4b69-9c35-6e2a41d7b8f0';

/** The id of a row that follows from a cause, the same on the phone and on the server. */
export const derivedId = (...cause: string[]) => v5(cause.join('/'), NAMESPACE);
