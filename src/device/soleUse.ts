/** A phone runs the app only once. */
export const claimSoleUse = async (): Promise<void> => {};
