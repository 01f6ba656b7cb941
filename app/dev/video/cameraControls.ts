import type { ControlGroup } from '../SimulatorPanel';
import type { FakeCamera } from './FakeCamera';

export function createCameraControls({
  camera,
  files,
}: {
  camera: FakeCamera;
  files: { isFull: boolean };
}): ControlGroup {
  return {
    title: 'Camera',
    actions: [{ title: 'Camera error', onPress: () => camera.raiseError() }],
    switches: [
      {
        title: 'Camera allowed',
        getValue: () => camera.answers.hasCamera,
        setValue: (isAllowed) => (camera.answers.hasCamera = isAllowed),
      },
      {
        title: 'Phone call',
        getValue: () => camera.isInterrupted.value,
        setValue: (isInCall) => camera.setInterrupted(isInCall),
      },
      {
        title: 'Storage full',
        getValue: () => files.isFull,
        setValue: (isFull) => (files.isFull = isFull),
      },
    ],
  };
}
