@font-face {
  font-family: 'Nunito-SemiBold';
  src: url('../assets/fonts/Nunito-SemiBold.ttf');
}

@font-face {
  font-family: 'Nunito-Bold';
  src: url('../assets/fonts/Nunito-Bold.ttf');
}

@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('../assets/fonts/Nunito-ExtraBold.ttf');
}

@font-face {
  font-family: 'Nunito-Black';
  src: url('../assets/fonts/Nunito-Black.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}
