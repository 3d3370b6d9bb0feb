module.exports = {
  project: { ios: { automaticPodsInstallation: true } },
  // `npx react-native-asset` links these into the native projects.
  assets: ['Regular', 'Medium', 'SemiBold', 'Bold'].map(
    weight => `./src/assets/fonts/Metropolis-${weight}.otf`,
  ),
};
