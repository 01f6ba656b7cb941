import type { Impact } from '@cricket/core/clips/cutClips';
import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useShotWithMotion } from '../../shotDetail/shotQueries';
import { createScene } from '../../swing/model/scene';
import { SpeedCurve, type CurveShot } from '../../swing/SpeedCurve';

/** `offsetMs` is the time of impact on the scrubber. */
export interface CurveSource extends Impact {
  session: Session;
  shot: Shot;
}

function useCurveShot(source: CurveSource | undefined): CurveShot | undefined {
  const { data } = useShotWithMotion({ shotId: source?.shot.id ?? null });
  const session = source?.session;
  return useMemo(() => {
    if (!data || !session) return undefined;
    const { shot, motion } = data;
    return {
      scene: createScene({ ...session, motion, hasContact: shot.hasContact }),
      maxBatSpeed: shot.params.maxBatSpeed,
    };
  }, [data, session]);
}

interface ClipSpeedCurveProps {
  /** A second shot is drawn dashed, with its impact on the first one's. */
  sources: CurveSource[];
  toX: (timeMs: number) => number;
  height: number;
}

/** Draws bat speed over the part of the scrubber that the swing takes. */
export function ClipSpeedCurve({ sources, toX, height }: ClipSpeedCurveProps): ReactNode {
  const [firstSource, secondSource] = sources;
  const first = useCurveShot(firstSource);
  const second = useCurveShot(secondSource);
  if (!first) return null;

  const left = toX(firstSource.offsetMs + first.scene.startMs);
  const right = toX(firstSource.offsetMs + first.scene.endMs);
  return (
    <View style={{ position: 'absolute', left }}>
      <SpeedCurve {...first} comparison={second} width={right - left} height={height} />
    </View>
  );
}
