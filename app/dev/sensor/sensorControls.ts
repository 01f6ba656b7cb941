import { STROKE_NAMES, STROKES } from '@cricket/core/dev/simulator/strokes';
import type { ControlGroup } from '../SimulatorPanel';
import type { FakeBluetooth } from './FakeBluetooth';
import { TRANSMISSION_FAULTS } from './transmissionFaults';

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
      actions: [
        { title: 'Low battery', onPress: () => bluetooth.activeSensor.setBattery(9) },
        {
          title: 'Damage next shot',
          onPress: () =>
            bluetooth.activeSensor.pendingFaults.push(TRANSMISSION_FAULTS.lostMiddleFragment),
        },
        { title: 'Reboot', onPress: () => bluetooth.activeSensor.rebootSensor() },
      ],
      switches: [
        {
          title: 'Sensor in range',
          getValue: () => bluetooth.activeSensor.isInRange,
          setValue: (isInRange) => bluetooth.setSensorsInRange(isInRange),
        },
        {
          title: 'Bluetooth on',
          getValue: () => bluetooth.state.value !== 'off',
          setValue: (isOn) => bluetooth.setState(isOn ? 'on' : 'off'),
        },
        {
          title: 'Bluetooth allowed',
          getValue: () => bluetooth.state.value !== 'unauthorized',
          setValue: (isGranted) => bluetooth.setState(isGranted ? 'on' : 'unauthorized'),
        },
        {
          title: 'Location on',
          getValue: () => bluetooth.scanFailure !== 'locationOff',
          setValue: (isOn) => (bluetooth.scanFailure = isOn ? null : 'locationOff'),
        },
      ],
    },
  ];
}
