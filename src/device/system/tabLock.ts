/** A phone runs the app only once. */
export const acquireTabLock = async (): Promise<void> => {};
