interface SessionReference {
  sessionId: string;
  /** Set when the session and its videos come from the server. */
  playerId?: string;
}

export interface ShotReference extends SessionReference {
  shotId: string;
}

export type VideoRoutes = {
  /** Opens the clip of `shotId`, or all of `videoId`. With neither, plays every clip in turn. */
  VideoPlayer: SessionReference & { shotId?: string; videoId?: string };
  CompareClips: { first: ShotReference; second: ShotReference };
  /** What a linked player, or the user, has shared, of one session or of all. */
  SharedVideos: { playerId: string; sessionId?: string };
};
