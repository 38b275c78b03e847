interface Revisioned {
  id: string;
  revision: number;
}

const highestRevisionsById = new Map<string, number>();

/**
 * Records the entity's revision and returns false if a higher one was recorded before. Call it first when
 * an entity can leave a list: the list alone cannot distinguish a late, older copy from a new entity.
 */
export function acceptRevision({ id, revision }: Revisioned): boolean {
  if (revision < (highestRevisionsById.get(id) ?? revision)) return false;
  highestRevisionsById.set(id, revision);
  return true;
}

export function hasAcceptedRevision(entityId: string): boolean {
  return highestRevisionsById.has(entityId);
}

export function clearAcceptedRevisions(): void {
  highestRevisionsById.clear();
}

export function pickNewerRevision<Entity extends { revision: number }>(
  cached: Entity,
  incoming: Entity,
): Entity {
  return incoming.revision < cached.revision ? cached : incoming;
}

/** Replaces the item with the entity's ID unless that item is newer, or appends the entity. */
export function upsertByRevision<Entity extends Revisioned>(
  items: readonly Entity[],
  entity: Entity,
): Entity[] {
  if (!items.some((item) => item.id === entity.id)) return [...items, entity];
  return items.map((item) => (item.id === entity.id ? pickNewerRevision(item, entity) : item));
}

/** Removes the item with the entity's ID unless that item is newer. */
export function removeByRevision<Entity extends Revisioned>(
  items: readonly Entity[],
  entity: Revisioned,
): Entity[] {
  return items.filter((item) => item.id !== entity.id || item.revision > entity.revision);
}
