const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Keeps the file watcher out of the server's packages and of generated output.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](\.venv|\.mypy_cache|test-results)[\\/]/,
].flat();

module.exports = config;
