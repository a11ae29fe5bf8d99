@font-face {
  font-family: 'Inter-Regular';
  src: url('../app/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Italic';
  src: url('../app/assets/fonts/Inter-Italic.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../app/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../app/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-SemiBoldItalic';
  src: url('../app/assets/fonts/Inter-SemiBoldItalic.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('../app/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../app/assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  height: 100%;
  overflow: clip;
  -webkit-font-smoothing: antialiased;
}

/* Phones draw no focus ring around inputs, and their scroll indicators take no space. */
#app input,
#app textarea {
  outline: none;
}
#app * {
  scrollbar-width: none;
}

/* A multiline TextInput grows with its content on a phone. */
#app textarea {
  field-sizing: content;
}

#controls {
  display: none;
}

@media (min-width: 900px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: #dfe1ec;
  }
  #app {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 32px;
    box-shadow: 0 12px 48px rgb(44 44 71 / 20%);
  }
  #controls {
    display: grid;
    gap: 12px;
    width: 260px;
    color: #2c2c47;
    font: 14px/20px Inter-Regular;
  }
  #controls h2,
  #controls p {
    margin: 0;
  }
  #controls button,
  #controls select {
    width: 100%;
    padding: 10px;
    border: 0;
    border-radius: 10px;
    background: #fff;
    color: inherit;
    font: inherit;
  }
}
