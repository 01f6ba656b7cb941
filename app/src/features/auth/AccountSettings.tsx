import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../lifecycle/Device';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountSettings(): ReactNode {
  const { auth } = useDevice();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListRow icon={LogOut} title="Sign out" onPress={() => setOpenSheet('signOut')} />
      <ListRow
        icon={Trash}
        title="Delete account"
        titleColor="dangerText"
        onPress={() => setOpenSheet('deleteAccount')}
      />
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title="Sign out?"
          message="Your sessions stay on this phone. Any that haven’t synced yet will sync when you sign in here again."
          confirmTitle="Sign out now"
          onConfirm={() => auth.signOut()}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
