import { simulateSwing } from '@cricket/core/dev/simulator/simulateSwing';
import { clamp } from '@cricket/core/math/scalar';
import { analyzeSwing } from '@cricket/core/swing/analyzeSwing';
import { DEFAULT_CALIBRATION } from '@cricket/core/swing/batFrame';
import type { Observable } from 'rxjs';
import { createScene, type Scene } from '../../../src/features/swing/model/scene';
import type { PlayedSwing } from '../../sensor/FakeSensor';

/** The batter holds the finish until this long after impact, then returns to the stance. */
const FINISH_HOLD_MS = 1550;
/** A swing is announced at impact, so its backlift is known only to a reader this far behind. */
export const HISTORY_DELAY_MS = 1200;

export interface BatterState {
  scene: Scene;
  /** Counted from impact. It does not change while the batter stands still. */
  timeMs: number;
}

export function isSameState(a: BatterState, b: BatterState | null): boolean {
  return a.scene === b?.scene && a.timeMs === b.timeMs;
}

function createSwingScene({ swing, battingHand }: PlayedSwing): Scene {
  const setup = { battingHand, calibration: DEFAULT_CALIBRATION };
  const { path, events, hasContact } = analyzeSwing(swing.samples, setup);
  return createScene({ ...setup, hasContact, motion: { path, events } });
}

/** Tells what the simulated batter was doing at any time. */
export class SwingHistory {
  /** The first swing lies long in the past, and only supplies a stance. */
  private readonly swings: PlayedSwing[] = [
    {
      impactAt: 0,
      battingHand: 'right',
      swing: simulateSwing({ stroke: 'straightDrive', seed: 1 }),
    },
  ];
  private readonly scenes = new Map<PlayedSwing, Scene>();

  constructor(swings: Observable<PlayedSwing>) {
    swings.subscribe((swing) => this.swings.push(swing));
  }

  getBatterState(epochTime: number): BatterState {
    const swing = this.swings.reduce((a, b) =>
      Math.abs(a.impactAt - epochTime) < Math.abs(b.impactAt - epochTime) ? a : b,
    );
    const scene = this.scenes.get(swing) ?? createSwingScene(swing);
    this.scenes.set(swing, scene);
    const timeMs = epochTime - swing.impactAt;
    return {
      scene,
      timeMs: timeMs > FINISH_HOLD_MS ? scene.startMs : clamp(timeMs, scene.startMs, scene.endMs),
    };
  }
}
