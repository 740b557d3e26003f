module.exports = {
  // After a change to these files, link them with `npx react-native-asset`.
  assets: [
    './assets/fonts/Nunito-Black.ttf',
    './assets/fonts/Nunito-Bold.ttf',
    './assets/fonts/Nunito-ExtraBold.ttf',
    './assets/fonts/Nunito-SemiBold.ttf',
  ],
};
