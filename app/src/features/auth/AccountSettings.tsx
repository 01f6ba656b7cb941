import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../lifecycle/Device';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';

export function AccountSettings(): ReactNode {
  const { auth } = useDevice();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon={LogOut} title="Sign out" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message="Your sessions stay on this phone for when you sign in again."
          confirmTitle="Sign out now"
          onConfirm={() => auth.signOut()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
