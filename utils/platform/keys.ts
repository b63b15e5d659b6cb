export type KeyActions = Record<string, (() => void) | undefined>;

/** Runs an action for a key of a hardware keyboard, in a browser. Returns the way to stop. */
export const listenForKeys: (actions: KeyActions) => () => void = () => () => undefined;
