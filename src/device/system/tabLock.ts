/** A phone runs the app only once. */
export const acquireTabLock = async (): Promise<void> => {};

/** Whether `acquireTabLock` failed because another tab has the logbook. */
export const isOpenElsewhere: (error: unknown) => boolean = () => false;
