import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CameraPermissions } from '../../../services/Camera';
import { useServices } from '../../../services/Services';

interface CameraPermissionState {
  /** Null until `requestPermissions` has been answered. */
  permissions: CameraPermissions | null;
  requestPermissions: () => void;
  openSettings: () => void;
}

export function useCameraPermissions(): CameraPermissionState {
  const { camera } = useServices().video;
  const [permissions, setPermissions] = useState<CameraPermissions | null>(null);
  const onSettled = (): void => setPermissions(camera.getPermissions());
  const request = useMutation({ mutationFn: () => camera.requestPermissions(), onSettled });
  const settings = useMutation({ mutationFn: () => camera.openSettings(), onSettled });

  // The user can grant a permission in the system's settings and return.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setPermissions((answer) => answer && camera.getPermissions()),
    );
    return () => subscription.remove();
  }, [camera]);

  return { permissions, requestPermissions: request.mutate, openSettings: settings.mutate };
}
