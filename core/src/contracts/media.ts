import { z } from 'zod';
import { emptyResponseSchema, type EndpointMap } from './endpoint';
import { idSchema, timeSchema } from './fields';

export const videoReferenceSchema = z.object({ playerId: idSchema, videoId: idSchema });

const videoDetailsSchema = z.object({
  sessionId: idSchema,
  startedAt: timeSchema,
  durationMs: z.int32().positive(),
  fps: z.number().min(1).max(1000),
  byteCount: z.int().positive(),
});

/** `linkId` names the link to the coach whom the player agreed to share with. */
const shareRequestSchema = videoDetailsSchema.extend({ linkId: idSchema });

/** The upload is complete when `offset` equals the video's `byteCount`. */
const uploadSchema = z.object({ uploadId: idSchema, offset: z.int() });

const sharedVideoSchema = videoDetailsSchema.extend({
  id: idSchema,
  isUploaded: z.boolean(),
});

export type VideoReference = z.infer<typeof videoReferenceSchema>;
export type ShareRequest = z.infer<typeof shareRequestSchema>;
export type Upload = z.infer<typeof uploadSchema>;
export type SharedVideo = z.infer<typeof sharedVideoSchema>;

/** The tus resource of an upload is `${UPLOADS_PATH}/${uploadId}`. */
export const UPLOADS_PATH = '/uploads';

export const mediaEndpoints = {
  shareVideo: {
    method: 'PUT',
    path: '/players/:playerId/videos/:videoId',
    summary: 'Share a video with the caller’s coach, and create or resume its tus upload',
    params: videoReferenceSchema,
    body: shareRequestSchema,
    response: uploadSchema,
  },
  unshareVideo: {
    method: 'DELETE',
    path: '/players/:playerId/videos/:videoId',
    summary: 'Delete the server’s copy of the caller’s video, if there is one',
    params: videoReferenceSchema,
    response: emptyResponseSchema,
  },
  listVideos: {
    method: 'GET',
    path: '/players/:playerId/videos',
    summary: 'Get the videos that a player shares with the current coach, newest first',
    params: z.object({ playerId: idSchema }),
    response: z.object({ videos: z.array(sharedVideoSchema) }),
  },
  signVideoUrl: {
    method: 'POST',
    path: '/players/:playerId/videos/:videoId/url',
    summary: 'Get a short-lived URL of an uploaded video, relative to the server’s address',
    params: videoReferenceSchema,
    response: z.object({ signedPath: z.string() }),
  },
} satisfies EndpointMap;
