import { z } from 'zod';
import { RUN_VALUES } from '../scoring/scoreShot';
import { MAX_MESSAGE_BYTE_COUNT, MAX_SAMPLE_COUNT } from '../sensor/sensorMessage';
import { mapParameters } from '../swing/parameters';
import { idSchema, timeSchema } from './fields';

const MAX_PARAMETER_MAGNITUDE = 10_000;

export const shotScoreSchema = z.object({
  direction: z.int().min(0).max(359),
  runs: z.literal(RUN_VALUES),
  isOut: z.boolean(),
});

export const shotSchema = shotScoreSchema.extend({
  id: idSchema,
  sessionId: idSchema,
  /** The sensor's counter. The number that users see is the shot's position in its session. */
  seq: z.int().min(0).max(0xffff),
  /** The time of impact. */
  timestamp: timeSchema,
  params: z.object(
    mapParameters(() => z.number().min(-MAX_PARAMETER_MAGNITUDE).max(MAX_PARAMETER_MAGNITUDE)),
  ),
  hasContact: z.boolean(),
  /** Counted from the first sample of the message. */
  impactTimeMs: z.number().min(0),
  videoId: idSchema.nullable(),
  /** The time of impact on the video's clock. */
  videoOffsetMs: z.int32().min(0).nullable(),
});

/** The sensor's position in metres and the bat's orientation, in the pitch frame. */
export type PathPoint = [
  timeMs: number,
  x: number,
  y: number,
  z: number,
  qw: number,
  qx: number,
  qy: number,
  qz: number,
];

const PATH_POINT_LENGTH = 8;

function isPathPoint(value: unknown): value is PathPoint {
  return Array.isArray(value) && value.length === PATH_POINT_LENGTH && value.every(Number.isFinite);
}

function isPath(value: unknown): value is PathPoint[] {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.length <= MAX_SAMPLE_COUNT &&
    value.every(isPathPoint)
  );
}

/** One predicate, because a schema for each of a page's 200,000 numbers would stall the phone. */
const pathSchema = z
  .unknown()
  .refine(isPath)
  .meta({
    type: 'array',
    minItems: 1,
    maxItems: MAX_SAMPLE_COUNT,
    items: {
      type: 'array',
      minItems: PATH_POINT_LENGTH,
      maxItems: PATH_POINT_LENGTH,
      items: { type: 'number' },
    },
  });

/** Times counted from the first sample of the message. */
const swingEventsSchema = z.object({
  startMs: z.number(),
  topMs: z.number(),
  downswingMs: z.number(),
  impactMs: z.number(),
  endMs: z.number(),
});

/** The large part of a shot, which lists and reports never load. */
export const shotMotionSchema = z.object({
  path: pathSchema,
  events: swingEventsSchema,
  rawMessage: z.base64().max(4 * Math.ceil(MAX_MESSAGE_BYTE_COUNT / 3)),
});

export const shotWithMotionSchema = z.object({ shot: shotSchema, motion: shotMotionSchema });

export type Shot = z.infer<typeof shotSchema>;
export type SwingEvents = z.infer<typeof swingEventsSchema>;
export type ShotMotion = z.infer<typeof shotMotionSchema>;
export type ShotWithMotion = z.infer<typeof shotWithMotionSchema>;
