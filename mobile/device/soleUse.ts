/** A phone runs one copy of the app, so its database is always this copy's to open. */
export const claimDatabase = async (_: { takeOver: boolean }) => true;
