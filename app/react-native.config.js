module.exports = {
  dependencies: {
    // Keeps the database out of iCloud. On Android it would only add permissions.
    'react-native-blob-util': { platforms: { android: null } },
  },
};
