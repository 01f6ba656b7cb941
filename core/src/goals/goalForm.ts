import { z } from 'zod';
import {
  DATE_ORDER_ISSUE,
  goalFieldsSchema,
  hasOrderedDates,
  type GoalFields,
} from '../contracts/goal';
import { playerIdsSchema } from '../contracts/planFields';
import type { SpeedUnit } from '../contracts/user';
import { roundToDecimals } from '../math/scalar';
import type { ParameterName } from '../swing/parameters';
import { toStoredValue } from '../swing/units';
import { parseNumber } from '../text/parseNumber';
import { formatTargetRange, getTargetRange, toDisplayTarget } from './targets';

export interface GoalFormValues extends Omit<GoalFields, 'target'> {
  playerIds: string[];
  /** As typed, in display units. */
  targetText: string;
}

export interface GoalFormResult {
  playerIds: string[];
  fields: GoalFields;
}

function findTargetError(
  parameter: ParameterName,
  displayTarget: number,
  speedUnit: SpeedUnit,
): string | null {
  const [minimum, maximum] = getTargetRange(parameter, speedUnit);
  const isInRange = minimum <= displayTarget && displayTarget <= maximum;
  if (!isInRange) return `Enter a number from ${formatTargetRange(parameter, speedUnit)}.`;
  return roundToDecimals(displayTarget, 1) === displayTarget ? null : 'Use at most one decimal.';
}

/** An unchanged target keeps the stored value of `editedGoal`, so editing in another speed unit cannot move it. */
export function createGoalFormSchema(
  speedUnit: SpeedUnit,
  editedGoal?: GoalFields,
): z.ZodType<GoalFormResult, GoalFormValues> {
  const { target, ...otherFields } = goalFieldsSchema.shape;

  function findUnchangedTarget(parameter: ParameterName, targetText: string): number | null {
    if (editedGoal?.parameter !== parameter) return null;
    const isUnchanged = toDisplayTarget(editedGoal, speedUnit) === parseNumber(targetText);
    return isUnchanged ? editedGoal.target : null;
  }

  return z
    .object({ ...otherFields, playerIds: playerIdsSchema, targetText: z.string() })
    .refine(hasOrderedDates, DATE_ORDER_ISSUE)
    .superRefine(({ parameter, targetText }, context) => {
      if (findUnchangedTarget(parameter, targetText) !== null) return;
      const message = findTargetError(parameter, parseNumber(targetText), speedUnit);
      if (message) context.addIssue({ code: 'custom', path: ['targetText'], message });
    })
    .transform(({ playerIds, targetText, ...fields }) => ({
      playerIds,
      fields: {
        ...fields,
        target:
          findUnchangedTarget(fields.parameter, targetText) ??
          toStoredValue(fields.parameter, parseNumber(targetText), speedUnit),
      },
    }));
}
