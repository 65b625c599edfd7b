module.exports = {
  dependencies: {
    'react-native-notifications': {
      platforms: {
        android: {
          sourceDir: './lib/android/app',
          // Its own line goes through `reactNativeHost`, which is null on the new architecture.
          packageInstance: 'new RNNotificationsPackage(getApplication())',
        },
      },
    },
  },
};
