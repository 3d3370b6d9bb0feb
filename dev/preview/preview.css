@font-face {
  font-family: 'Metropolis-Regular';
  src: url('../../src/assets/fonts/Metropolis-Regular.otf');
}

@font-face {
  font-family: 'Metropolis-Medium';
  src: url('../../src/assets/fonts/Metropolis-Medium.otf');
}

@font-face {
  font-family: 'Metropolis-SemiBold';
  src: url('../../src/assets/fonts/Metropolis-SemiBold.otf');
}

@font-face {
  font-family: 'Metropolis-Bold';
  src: url('../../src/assets/fonts/Metropolis-Bold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Fields draw their own focus border, as they do on a phone. */
input,
textarea {
  outline: none;
}

/* An icon does not shrink on a phone. */
svg {
  flex-shrink: 0;
}
