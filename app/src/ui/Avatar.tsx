import type { ReactNode } from 'react';
import { Disc } from './Disc';
import { Text } from './Text';

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return initials.length > 1 ? `${initials[0]}${initials[initials.length - 1]}` : initials.join('');
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  return (
    <Disc aria-hidden size={size}>
      <Text
        variant="button"
        color="secondary"
        allowFontScaling={false}
        style={{ fontSize: 0.42 * size, lineHeight: 0.6 * size }}
      >
        {getInitials(name)}
      </Text>
    </Disc>
  );
}
