@font-face {
  font-family: Barlow-Medium;
  src: url('../../assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: BarlowCondensed-SemiBold;
  src: url('../../assets/fonts/BarlowCondensed-SemiBold.ttf');
}
@font-face {
  font-family: BarlowCondensed-Bold;
  src: url('../../assets/fonts/BarlowCondensed-Bold.ttf');
}
