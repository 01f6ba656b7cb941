import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import type { IconSource } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { useHasLargeText } from '../../ui/useHasLargeText';

interface TabHeaderButtonProps {
  title: string;
  /** For screen readers. Defaults to `title`. */
  label?: string;
  icon: IconSource;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Shows only its icon with large text, which leaves room for the tab's title. */
export function TabHeaderButton({
  title,
  label = title,
  ...props
}: TabHeaderButtonProps): ReactNode {
  if (useHasLargeText()) return <IconButton background="surfaceRaised" label={label} {...props} />;
  return <Button isCompact variant="secondary" title={title} label={label} {...props} />;
}
