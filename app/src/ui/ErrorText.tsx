import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Renders nothing without a `message`. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap={6} role="alert" accessible aria-live="polite">
      <Icon source={CircleAlert} size={16} color="dangerText" />
      <Text variant="caption" color="dangerText">
        {message}
      </Text>
    </Row>
  );
}
