@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Italic';
  src: url('../assets/fonts/Inter-Italic.ttf');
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
  font-family: 'NotoSansMono-Regular';
  src: url('../assets/fonts/NotoSansMono-Regular.ttf');
}
@font-face {
  font-family: 'FontAwesome6Free-Solid';
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}
@font-face {
  font-family: 'FontAwesome6Free-Regular';
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Regular.ttf');
}

html {
  color-scheme: light dark;
  background: light-dark(#f3f4f6, #0b1220);
}
html[data-theme='light'] {
  color-scheme: light;
}
html[data-theme='dark'] {
  color-scheme: dark;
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
  margin: 0 auto;
  font-family: 'Inter-Regular';
}
input,
textarea {
  outline: none;
}

/* A desktop window shows the app at phone width, without desktop scroll bars. */
@media (pointer: fine) {
  #root {
    max-width: 390px;
    outline: 1px solid light-dark(#e5e7eb, #2a3750);
  }
  * {
    scrollbar-width: none;
  }
}

/* On a phone a covered screen keeps its size, and so its lists keep their place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
