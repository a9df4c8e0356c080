/** A phone holds the whole app already. */
export const keepAppOffline: () => void = () => undefined;
