module.exports = {
  dependencies: {
    // It posts only Android's timer notification. On iOS it would take the notification center's
    // delegate from expo-notifications.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
