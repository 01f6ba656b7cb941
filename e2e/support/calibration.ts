/** Plays one shadow drive at each face angle, with the sensor turned by `mountAngleDeg`. */
export function playShadowDrives(phone, faceAnglesDeg, mountAngleDeg = 0) {
  return phone.operateServices(
    ({ bluetooth }, options) => {
      for (const faceAngleDeg of options.faceAnglesDeg) {
        bluetooth.activeSensor.playStroke('straightDrive', {
          hasContact: false,
          shape: { faceAngleDeg },
          calibration: {
            sweetSpotDistanceM: 0.68,
            stanceAngleDeg: 12,
            mountAngleDeg: options.mountAngleDeg,
          },
        });
      }
    },
    { faceAnglesDeg, mountAngleDeg },
  );
}
