@font-face {
  font-family: 'Figtree-Regular';
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: 'Figtree-SemiBold';
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: 'Sora-Bold';
  src: url('../../assets/fonts/Sora-Bold.ttf');
}

@font-face {
  font-family: 'Sora-SemiBold';
  src: url('../../assets/fonts/Sora-SemiBold.ttf');
}

@font-face {
  font-family: 'SplineSansMono-Medium';
  src: url('../../assets/fonts/SplineSansMono-Medium.ttf');
}
