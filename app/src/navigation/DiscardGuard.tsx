import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DiscardGuardProps {
  isEnabled: boolean;
  title: string;
  message: string;
  /** Called when the user confirms, before the screen closes. */
  onDiscard?: () => void;
}

/** While `isEnabled`, asks for confirmation before the enclosing screen closes. */
export function DiscardGuard({
  isEnabled,
  title,
  message,
  onDiscard,
}: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  // The input was saved or sent while the sheet was open.
  if (blockedAction && !isEnabled) setBlockedAction(null);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmTitle="Discard"
      onConfirm={async () => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
