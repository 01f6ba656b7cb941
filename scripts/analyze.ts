// Analyses each sensor message of a JSON Lines file with the app's engine. See docs/parameters.md.
import { readFileSync } from 'node:fs';
import { calibrationSchema } from '@cricket/core/contracts/session';
import { BATTING_HANDS } from '@cricket/core/contracts/user';
import { decodeSensorMessage } from '@cricket/core/sensor/sensorMessage';
import { analyzeSwing } from '@cricket/core/swing/analyzeSwing';
import { DEFAULT_CALIBRATION } from '@cricket/core/swing/batFrame';
import { z } from 'zod';

const identifiedSchema = z.looseObject({ id: z.union([z.string(), z.number()]) });
const swingCaseSchema = z.object({
  message: z.base64(),
  battingHand: z.string().trim().toLowerCase().pipe(z.enum(BATTING_HANDS)).default('right'),
  calibration: calibrationSchema.partial().optional(),
});

function analyzeLine(line: string, lineNumber: number): object {
  let id: string | number | null = null;
  try {
    const swingCase = identifiedSchema.parse(JSON.parse(line));
    id = swingCase.id;
    const { message, battingHand, calibration } = swingCaseSchema.parse(swingCase);
    const { samples } = decodeSensorMessage(Buffer.from(message, 'base64'));
    const { rejectionReason, hasContact, events, params, path } = analyzeSwing(samples, {
      battingHand,
      calibration: { ...DEFAULT_CALIBRATION, ...calibration },
    });
    return {
      id,
      isAccepted: rejectionReason === null,
      rejectionReason,
      hasContact,
      impactTimeMs: events.impactMs,
      params,
      path,
    };
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    return { id, error: `line ${lineNumber}: ${cause}` };
  }
}

function analyzeFile(inputPath: string | undefined): void {
  if (!inputPath) throw new Error('Usage: npm run analyze -- FILE');
  for (const [index, line] of readFileSync(inputPath, 'utf8').split('\n').entries()) {
    if (line.trim()) console.log(JSON.stringify(analyzeLine(line.trim(), index + 1)));
  }
}

try {
  analyzeFile(process.argv[2]);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
