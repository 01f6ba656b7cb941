import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { CheckMark } from '../../ui/CheckMark';
import { Icon } from '../../ui/Icon';

const SIZE = 13;

export function describeVerdict(isOnTarget: boolean): string {
  return isOnTarget ? 'on target' : 'off target';
}

export function VerdictMark({ isOnTarget }: { isOnTarget: boolean }): ReactNode {
  if (isOnTarget) return <CheckMark size={SIZE} />;
  return <Icon source={CircleMinus} size={SIZE + 1} strokeWidth={2.5} color="warningText" />;
}
