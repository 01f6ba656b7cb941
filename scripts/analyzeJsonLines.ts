import { calibrationSchema } from '@cricket/core/contracts/session';
import { BATTING_HANDS } from '@cricket/core/contracts/user';
import { decodeSensorMessage } from '@cricket/core/sensor/sensorMessage';
import { analyzeSwing } from '@cricket/core/swing/analyzeSwing';
import { DEFAULT_CALIBRATION } from '@cricket/core/swing/batFrame';
import { z } from 'zod';

const identifiedSchema = z.looseObject({
  id: z.union([z.string(), z.number()], 'expected a string or a number'),
});
const swingCaseSchema = z.object({
  message: z.string().trim().pipe(z.base64()),
  battingHand: z.string().trim().toLowerCase().pipe(z.enum(BATTING_HANDS)).default('right'),
  calibration: calibrationSchema.partial().strict().optional(),
});

/** Returns an analysis or an error for each line of `text` that is not blank. */
export function analyzeJsonLines(text: string): object[] {
  return text
    .split(/\r\n|\r|\n/)
    .flatMap((line, index) => (line.trim() ? [analyzeLine(line.trim(), index + 1)] : []));
}

function analyzeLine(line: string, lineNumber: number): object {
  let id: string | number | null = null;
  try {
    const swingCase = identifiedSchema.parse(JSON.parse(line));
    id = swingCase.id;
    return { id, ...analyzeCase(swingCaseSchema.parse(swingCase)) };
  } catch (error) {
    return { id, error: `line ${lineNumber}: ${describeError(error as Error)}` };
  }
}

function analyzeCase({
  message,
  battingHand,
  calibration,
}: z.infer<typeof swingCaseSchema>): object {
  const { samples } = decodeSensorMessage(Buffer.from(message, 'base64'));
  const { rejectionReason, hasContact, events, params, path } = analyzeSwing(samples, {
    battingHand,
    calibration: { ...DEFAULT_CALIBRATION, ...calibration },
  });
  const isAccepted = rejectionReason === null;
  return { isAccepted, rejectionReason, hasContact, impactTimeMs: events.impactMs, params, path };
}

function describeError(error: Error): string {
  if (error instanceof SyntaxError) return `expected one JSON object per line (${error.message})`;
  if (!(error instanceof z.ZodError)) return error.message;
  return error.issues
    .map(({ path, message }) => `${path.join('.') || 'value'}: ${message}`)
    .join('; ');
}
