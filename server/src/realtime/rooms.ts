export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getEcosystemRoom(ecosystemId: string): string {
  return `ecosystem:${ecosystemId}`;
}

/** Holds the supervisors and admins of an ecosystem. */
export function getSupervisorRoom(ecosystemId: string): string {
  return `supervisors:${ecosystemId}`;
}

/** A conversation that is open to the whole ecosystem has the same audience, so it shares that room. */
export function getConversationRoom(conversation: { id: string; ecosystemId: string; isOpen: boolean }) {
  return conversation.isOpen ? getEcosystemRoom(conversation.ecosystemId) : `conversation:${conversation.id}`;
}
