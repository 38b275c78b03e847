export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface VideoLoader {
  /** Returns a source that the player can open, for one that may need an authorization header. */
  resolveSource: (source: MediaSource) => Promise<MediaSource>;
}

/** The phone's player sends the headers itself and streams with range requests. */
export const nativeVideoLoader: VideoLoader = { resolveSource: async (source) => source };
