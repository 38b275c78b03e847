/** The in-memory state with which `scheduleCardUpdate` limits `card:update` to one a second per card. */
export interface CardUpdateThrottle {
  changedCardIds: Set<string>;
  /** The running publication loop of each card, by card ID. */
  publishers: Map<string, Promise<void>>;
}

export function createCardUpdateThrottle(): CardUpdateThrottle {
  return { changedCardIds: new Set(), publishers: new Map() };
}
