import { STROKE_NAMES, STROKES } from '@cricket/core/dev/simulator/strokes';
import type { ControlGroup } from '../SimulatorPanel';
import type { FakeBluetooth } from './FakeBluetooth';

export function createSensorControls(bluetooth: FakeBluetooth): ControlGroup[] {
  return [
    {
      title: 'Swing the bat',
      actions: [
        ...STROKE_NAMES.map((stroke) => ({
          title: STROKES[stroke].label,
          onPress: () => bluetooth.activeSensor.playStroke(stroke),
        })),
        {
          title: 'Shadow drive',
          onPress: () =>
            bluetooth.activeSensor.playStroke('straightDrive', {
              hasContact: false,
              shape: { faceAngleDeg: 0 },
            }),
        },
      ],
      switches: [
        {
          title: 'Left-handed batter',
          getValue: () => bluetooth.activeSensor.battingHand === 'left',
          setValue: (isLeft) =>
            bluetooth.sensors.forEach((sensor) => (sensor.battingHand = isLeft ? 'left' : 'right')),
        },
      ],
    },
    {
      title: 'Sensor',
      actions: [{ title: 'Low battery', onPress: () => bluetooth.activeSensor.setBattery(9) }],
      switches: [
        {
          title: 'Sensor in range',
          getValue: () => bluetooth.activeSensor.isInRange,
          setValue: (isInRange) => bluetooth.setSensorsInRange(isInRange),
        },
        {
          title: 'Bluetooth on',
          getValue: () => bluetooth.state.value === 'on',
          setValue: (isOn) => bluetooth.setState(isOn ? 'on' : 'off'),
        },
        {
          title: 'Bluetooth allowed',
          getValue: () => bluetooth.isPermissionGranted,
          setValue: (isGranted) => (bluetooth.isPermissionGranted = isGranted),
        },
      ],
    },
  ];
}
