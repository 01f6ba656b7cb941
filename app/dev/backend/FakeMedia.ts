import { canViewSession, createNotFoundError } from '@cricket/core/access/access';
import { ApiError } from '@cricket/core/contracts/ApiError';
import type { HandlersOf } from '@cricket/core/contracts/endpoint';
import type { mediaEndpoints, ShareRequest, VideoReference } from '@cricket/core/contracts/media';
import type { Session } from '@cricket/core/contracts/session';
import {
  BYTES_PER_GB,
  DEFAULT_VIDEO_QUOTA_GB,
  enforceVideoLimits,
  requireOwner,
  SHARING_MESSAGES,
} from '@cricket/core/media/sharingRules';
import { v4 as createUuid } from 'uuid';
import { createUnavailableError } from '../../src/services/ApiTransport';
import type { MediaTransport } from '../../src/services/MediaTransport';
import type { ReadFile } from '../createFetchRangeSender';
import type { FakeAccess } from './FakeAccess';
import type { FakeAccounts } from './FakeAccounts';
import type { FakeSessions } from './FakeSessions';

interface FakeVideo extends VideoReference, ShareRequest {
  uploadId: string;
  content: Blob;
  /** Stands in for the signed URL, and never expires. Set when the upload is complete. */
  objectUrl?: string;
}

export class FakeMedia {
  private readonly videos = new Set<FakeVideo>();

  readonly handlers: HandlersOf<typeof mediaEndpoints> = {
    shareVideo: ({ userId, params, body }) => {
      requireOwner(userId, params);
      if (this.fakes.access.findActiveLink(userId)?.id !== body.linkId)
        throw new ApiError('forbidden', SHARING_MESSAGES.linkEnded);
      if (!this.findSession({ ...params, ...body }))
        throw new ApiError('notFound', SHARING_MESSAGES.sessionMissing);
      const video = this.findVideo(params) ?? this.addVideo(params, body);
      if (video.byteCount !== body.byteCount)
        throw new ApiError('invalidRequest', SHARING_MESSAGES.sizeChanged);
      return { uploadId: video.uploadId, offset: video.content.size };
    },

    unshareVideo: ({ userId, params }) => {
      requireOwner(userId, params);
      const video = this.findVideo(params);
      if (video) this.deleteVideo(video);
      this.fakes.access.announceChange(userId, 'videos');
      return {};
    },

    listVideos: ({ userId, params: { playerId } }) => {
      const access = this.fakes.access.requireAccess(userId, playerId);
      const videos = this.getVideos(playerId).flatMap((video) => {
        const session = this.findSession(video);
        if (!session || !canViewSession(access, session)) return [];
        return { ...video, id: video.videoId, isUploaded: Boolean(video.objectUrl) };
      });
      return { videos: videos.sort((a, b) => b.startedAt - a.startedAt) };
    },

    signVideoUrl: ({ userId, params }) => {
      const video = this.findVideo(params);
      if (!video) throw createNotFoundError();
      this.fakes.sessions.requireSession(userId, video.sessionId);
      if (!video.objectUrl) throw new ApiError('conflict', SHARING_MESSAGES.notUploaded);
      return { signedPath: video.objectUrl };
    },
  };

  constructor(
    private readonly fakes: { accounts: FakeAccounts; access: FakeAccess; sessions: FakeSessions },
  ) {}

  /** Returns the transport of a phone whose files `readFile` reads. */
  createTransport(readFile: ReadFile): MediaTransport {
    return {
      sendChunk: async ({ uploadId, range, signal }, accessToken) => {
        const chunk = (await readFile(range.localPath)).slice(range.start, range.end);
        if (signal.aborted) throw createUnavailableError();
        const userId = this.fakes.accounts.authenticateUser(accessToken);
        const video = this.getVideos(userId).find((candidate) => candidate.uploadId === uploadId);
        if (video?.content.size !== range.start || range.end > video.byteCount || chunk.size === 0)
          throw new ApiError('serverError', SHARING_MESSAGES.chunkRefused);
        return this.appendChunk(video, chunk);
      },
      resolveSignedPath: (objectUrl) => objectUrl,
    };
  }

  private appendChunk(video: FakeVideo, chunk: Blob): number {
    video.content = new Blob([video.content, chunk]);
    if (video.content.size === video.byteCount) {
      video.objectUrl = URL.createObjectURL(video.content);
      this.fakes.access.announceChange(video.playerId, 'videos');
    }
    return video.content.size;
  }

  private addVideo(reference: VideoReference, request: ShareRequest): FakeVideo {
    const quotaByteCount = DEFAULT_VIDEO_QUOTA_GB * BYTES_PER_GB;
    enforceVideoLimits(request.byteCount, this.getVideos(reference.playerId), quotaByteCount);
    const video = { ...reference, ...request, uploadId: createUuid(), content: new Blob() };
    this.videos.add(video);
    this.fakes.access.announceChange(video.playerId, 'videos');
    return video;
  }

  private deleteVideo(video: FakeVideo): void {
    if (video.objectUrl) URL.revokeObjectURL(video.objectUrl);
    this.videos.delete(video);
  }

  /** First deletes the videos whose link has ended or whose session has been deleted. */
  private getVideos(playerId: string): FakeVideo[] {
    for (const video of this.videos) {
      const isLinked = this.fakes.access.findActiveLink(video.playerId)?.id === video.linkId;
      if (!isLinked || !this.findSession(video)) this.deleteVideo(video);
    }
    return [...this.videos].filter((video) => video.playerId === playerId);
  }

  private findVideo({ playerId, videoId }: VideoReference): FakeVideo | undefined {
    return this.getVideos(playerId).find((video) => video.videoId === videoId);
  }

  private findSession(video: Pick<FakeVideo, 'playerId' | 'sessionId'>): Session | undefined {
    return this.fakes.sessions.getSessions(video.playerId).find(({ id }) => id === video.sessionId);
  }
}
