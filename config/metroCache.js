// The web bundle has the app's settings inlined, and Metro's cache cannot see that they changed.
exports.settingsCacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name, value]) => name.startsWith('SAYWREN_') && value)
    .sort()
);
