import type { BattingHand } from '@cricket/core/contracts/user';
import type { ParameterName } from '@cricket/core/swing/parameters';
import type { ComponentType } from 'react';
import {
  BackliftDirectionDiagram,
  DownswingAngleDiagram,
  FaceAngleDiagram,
} from './diagrams/directionDiagrams';
import {
  BackliftAngleDiagram,
  FollowThroughDiagram,
  ImpactSpeedDiagram,
  LiftAngleDiagram,
} from './diagrams/sideDiagrams';
import {
  MaxSpeedDiagram,
  PowerDiagram,
  SwingDurationDiagram,
  TimeToImpactDiagram,
} from './diagrams/speedDiagrams';

interface Explanation {
  definition: string;
  interpretation: string;
  Diagram: ComponentType<{ value: number; battingHand: BattingHand }>;
}

export const EXPLANATIONS: Record<ParameterName, Explanation> = {
  maxBatSpeed: {
    definition: 'The fastest your sweet spot moved in the whole swing.',
    interpretation:
      'Compare it with your impact speed. The closer the two are, the better you timed the ball.',
    Diagram: MaxSpeedDiagram,
  },
  impactBatSpeed: {
    definition: 'How fast your sweet spot was moving as it met the ball.',
    interpretation:
      'This is the speed that sends the ball. Well under your max speed means you were early or late on it.',
    Diagram: ImpactSpeedDiagram,
  },
  powerIndex: {
    definition: 'How much speed you built, and how quickly, out of 100.',
    interpretation:
      'Reach the same speed with a shorter, sharper downswing and it goes up. A block is meant to score low.',
    Diagram: PowerDiagram,
  },
  backliftAngle: {
    definition: 'How high you lifted the toe of the bat.',
    interpretation:
      'A higher backlift gives the bat more room to gather speed. A lower one gets it down sooner against pace.',
    Diagram: BackliftAngleDiagram,
  },
  backliftDirection: {
    definition: 'Where the toe pointed at the top of your backlift.',
    interpretation:
      '0° is straight back at the keeper. Straighter isn’t better: most top batters lift towards the slips.',
    Diagram: BackliftDirectionDiagram,
  },
  downswingAngle: {
    definition: 'How upright or flat your swing was as it came into the ball.',
    interpretation:
      'Drives and blocks come down close to 0°. Cuts, pulls and sweeps swing across, nearer to 90°.',
    Diagram: DownswingAngleDiagram,
  },
  impactFaceAngle: {
    definition: 'Which way the face pointed as it met the ball.',
    interpretation:
      '0° is back at the bowler. It’s measured from your stance, so calibrate again if straight drives stop reading straight.',
    Diagram: FaceAngleDiagram,
  },
  impactLiftAngle: {
    definition: 'How far the face pointed up or down as it met the ball.',
    interpretation:
      'Below 0° you’re over the ball and it stays on the ground. Above 0° it goes in the air, for six or a catch.',
    Diagram: LiftAngleDiagram,
  },
  followThroughAngle: {
    definition: 'How far the bat swung on after it met the ball.',
    interpretation:
      'A block stops almost at once, a checked drive at about 90°, and a full swing over the shoulder passes 180°.',
    Diagram: FollowThroughDiagram,
  },
  timeToImpact: {
    definition: 'How long your downswing took to reach the ball.',
    interpretation:
      'A quicker downswing lets you watch the ball for longer before you commit. 250 ms is a quarter of a second.',
    Diagram: TimeToImpactDiagram,
  },
  swingDuration: {
    definition: 'How long the whole stroke took, from pick-up to finish.',
    interpretation:
      'It shows your rhythm. Look for a similar time whenever you play the same shot. 1,000 ms is one second.',
    Diagram: SwingDurationDiagram,
  },
};
