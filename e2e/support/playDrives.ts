/** Plays `shotCount` drives of about `speedKmh` past mid-off, each a four on the default field. */
export function playDrives(phone, shotCount, speedKmh) {
  const speedsKmh = Array.from({ length: shotCount }, (_, index) => speedKmh + (index % 3));
  return phone.operateServices(({ bluetooth }, speeds) => {
    for (const speed of speeds) {
      bluetooth.activeSensor.playStroke('coverDrive', {
        shape: { speedKmh: speed, faceAngleDeg: 30 },
      });
    }
  }, speedsKmh);
}
