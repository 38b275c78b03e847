export interface OpenPoll {
  /** Resolves with true when the poll is woken, or was since the last call, and with false on abort. */
  waitForWake(signal: AbortSignal): Promise<boolean>;
  close(): void;
}

/** Tracks the long polls that are open in this process. */
export interface PollRegistry {
  openPoll(botId: string): OpenPoll;
  /** An older poll is more likely to be a half-open connection, which would lose the command. */
  wakeNewestPoll(botId: string): void;
  wakeAllPolls(botId: string): void;
}

interface PollState {
  hasPendingWake: boolean;
  onWake?: () => void;
}

function wakePoll(poll: PollState): void {
  poll.hasPendingWake = true;
  poll.onWake?.();
}

async function waitForWake(poll: PollState, signal: AbortSignal): Promise<boolean> {
  if (!poll.hasPendingWake && !signal.aborted) {
    await new Promise<void>((resolve) => (poll.onWake = signal.onabort = () => resolve()));
  }
  if (signal.aborted) return false;
  poll.hasPendingWake = false;
  return true;
}

export function createPollRegistry(): PollRegistry {
  const pollsByBotId = new Map<string, PollState[]>();
  const listPolls = (botId: string) => pollsByBotId.get(botId) ?? [];

  function wakeNewestPoll(botId: string) {
    listPolls(botId).slice(-1).forEach(wakePoll);
  }

  function closePoll(botId: string, poll: PollState) {
    const remainingPolls = listPolls(botId).filter((other) => other !== poll);
    if (remainingPolls.length > 0) pollsByBotId.set(botId, remainingPolls);
    else pollsByBotId.delete(botId);
    if (poll.hasPendingWake) wakeNewestPoll(botId);
  }

  return {
    wakeNewestPoll,
    wakeAllPolls: (botId) => listPolls(botId).forEach(wakePoll),
    openPoll(botId) {
      const poll: PollState = { hasPendingWake: false };
      pollsByBotId.set(botId, [...listPolls(botId), poll]);
      return { waitForWake: (signal) => waitForWake(poll, signal), close: () => closePoll(botId, poll) };
    },
  };
}
