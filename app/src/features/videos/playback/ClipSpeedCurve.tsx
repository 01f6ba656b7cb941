import type { Impact } from '@cricket/core/clips/cutClips';
import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '../../profile/useUser';
import { useShotWithMotion } from '../../shotDetail/shotQueries';
import type { Size } from '../../swing/drawing/camera';
import { createScene } from '../../swing/model/scene';
import { SpeedCurve, type CurveShot } from '../../swing/SpeedCurve';

/** `offsetMs` is the time of impact on the scrubber. */
export interface CurveSource extends Impact {
  session: Session;
  shot: Shot;
}

function useCurveShot({ session, shot }: CurveSource): CurveShot | undefined {
  const isOwnShot = useUser().id === session.playerId;
  const { data } = useShotWithMotion({
    sessionId: session.id,
    shotId: shot.id,
    playerId: isOwnShot ? undefined : session.playerId,
  });
  const motion = data?.motion;
  return useMemo(() => {
    if (!motion) return undefined;
    return {
      scene: createScene({ ...session, motion, hasContact: shot.hasContact }),
      maxBatSpeed: shot.params.maxBatSpeed,
    };
  }, [session, shot, motion]);
}

interface ClipSpeedCurveProps {
  /** One or two shots. The second is drawn dashed, with its impact on the first one's. */
  sources: CurveSource[];
  toX: (timeMs: number) => number;
  height: number;
}

/** Draws bat speed over the part of the scrubber that the swing takes. */
export function ClipSpeedCurve({ sources, toX, height }: ClipSpeedCurveProps): ReactNode {
  const [firstSource, secondSource] = sources;
  const first = useCurveShot(firstSource);
  if (!first) return null;

  const left = toX(firstSource.offsetMs + first.scene.startMs);
  const right = toX(firstSource.offsetMs + first.scene.endMs);
  const curveProps = { ...first, width: right - left, height };
  return (
    <View style={{ position: 'absolute', left }}>
      {secondSource ? (
        <ComparisonCurve {...curveProps} source={secondSource} />
      ) : (
        <SpeedCurve {...curveProps} />
      )}
    </View>
  );
}

function ComparisonCurve({
  source,
  ...curveProps
}: CurveShot & Size & { source: CurveSource }): ReactNode {
  return <SpeedCurve {...curveProps} comparison={useCurveShot(source)} />;
}
