import type { ShotWithMotion } from '../../src/contracts/shot';
import type { BattingHand } from '../../src/contracts/user';
import { createRandom } from '../random';
import { simulateSession } from '../simulateSession';
import { STROKES } from '../simulator/strokes';
import type { ShotPlan } from './demoDrills';

/** A swing that is 10% faster has a backlift and a follow-through that are 4% longer. */
const ARC_GAIN_PER_SPEED_GAIN = 0.4;
const ARC_DEVIATION = 0.04;
const MAX_ARC_SCALE = 1.1;

/** Simulates and analyses one swing for each hand and plan, however many sessions use it. */
export class SwingPool {
  private readonly random = createRandom(1);
  private readonly swingsByKey: Record<string, ShotWithMotion> = {};

  getSwing(battingHand: BattingHand, plan: ShotPlan): ShotWithMotion {
    const key = JSON.stringify([battingHand, plan]);
    this.swingsByKey[key] ??= this.simulateSwing(battingHand, plan);
    return this.swingsByKey[key];
  }

  private simulateSwing(
    battingHand: BattingHand,
    { stroke, faceAngleRangeDeg, ...plannedShape }: ShotPlan,
  ): ShotWithMotion {
    const { speedKmh } = plannedShape;
    const typicalShape = STROKES[stroke];
    const arcScale = 1 + ARC_GAIN_PER_SPEED_GAIN * (speedKmh / typicalShape.speedKmh - 1);
    const varyArc = (angleDeg: number): number =>
      angleDeg * Math.min(this.random.getNormal(arcScale, ARC_DEVIATION), MAX_ARC_SCALE);
    const shape = {
      ...plannedShape,
      faceAngleDeg: this.random.getUniform(...faceAngleRangeDeg),
      backliftDeg: varyArc(typicalShape.backliftDeg),
      followThroughDeg: varyArc(typicalShape.followThroughDeg),
    };
    const [swing] = simulateSession({
      seed: this.random.getUniform(0, 1000),
      playerId: 'player',
      startedAt: 0,
      battingHand,
      swings: [{ stroke, shape }],
    }).shots;
    if (!swing) throw new Error(`the engine rejected stroke ${stroke} at speedKmh ${speedKmh}`);
    return swing;
  }
}
