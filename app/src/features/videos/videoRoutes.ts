export interface ShotReference {
  sessionId: string;
  shotId: string;
}

export type VideoRoutes = {
  /** Opens the clip of `shotId`, or all of `videoId`. With neither, plays every clip in turn. */
  VideoPlayer: { sessionId: string; shotId?: string; videoId?: string };
  CompareClips: { first: ShotReference; second: ShotReference };
};
