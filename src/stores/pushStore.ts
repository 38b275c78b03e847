import { create } from 'zustand';

interface PushState {
  isPermissionDenied: boolean;
  /** The phone could not get a token from its push provider, for example without internet access. */
  isTokenUnavailable: boolean;
}

export const usePushStore = create<PushState>(() => ({
  isPermissionDenied: false,
  isTokenUnavailable: false,
}));
