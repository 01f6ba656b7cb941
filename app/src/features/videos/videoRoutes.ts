interface SessionReference {
  sessionId: string;
  /** Set when a coach views a linked player's session. */
  playerId?: string;
}

export interface ShotReference extends SessionReference {
  shotId: string;
}

export type VideoRoutes = {
  /** Opens the clip of `shotId`, or all of `videoId`. With neither, plays every clip in turn. */
  VideoPlayer: SessionReference & { shotId?: string; videoId?: string };
  CompareClips: { first: ShotReference; second: ShotReference };
  /** What a linked player has shared, of one session or of all. */
  SharedVideos: { playerId: string; sessionId?: string };
};
