@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Italic';
  src: url('../assets/fonts/Inter-Italic.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'IBMPlexMono-Regular';
  src: url('../assets/fonts/IBMPlexMono-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexMono-SemiBold';
  src: url('../assets/fonts/IBMPlexMono-SemiBold.ttf');
}

html,
body,
#root {
  background: #0d141d;
  color-scheme: dark;
  display: flex;
  flex: 1;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* A phone's scroll bars take no width, and its fields draw their own focus border. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.picker {
  background: #090e15;
  border: 1px solid #e3955c;
  border-radius: 12px;
  font: 16px 'Inter-Regular';
  padding: 12px;
}
