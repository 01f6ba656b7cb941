import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../lifecycle/Device';
import { eraseDeletedAccounts } from '../../lifecycle/eraseAccountData';
import { useServices } from '../../services/Services';
import { Banner } from '../../ui/Banner';
import { Notice } from '../../ui/Notice';

/** Erases deleted accounts from this phone and shows the result. Mount it only while nobody is signed in. */
export function AccountErasure(): ReactNode {
  const device = useDevice();
  const services = useServices();
  const { signOutCause, userIdsToErase } = useStore(device.auth.store);
  const { mutate: startErasure, isError } = useMutation({
    mutationFn: () => eraseDeletedAccounts(device, services),
  });
  const isErasureDue = userIdsToErase.length > 0;

  useEffect(() => {
    if (isErasureDue) startErasure();
  }, [isErasureDue, startErasure]);

  if (isError) {
    return (
      <Banner
        icon={TriangleAlert}
        title="Account deleted"
        message="Some of its data is still on this phone. Restart the app to remove it."
      />
    );
  }
  if (isErasureDue || signOutCause?.type !== 'accountDeleted') return null;
  return (
    <Notice
      icon={CircleCheck}
      title="Account deleted"
      message="Its data is gone from this phone and our server."
    />
  );
}
