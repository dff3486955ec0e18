const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const ALIAS_NAME = '.MainActivityDefault';
const LAUNCHER_CATEGORY = 'android.intent.category.LAUNCHER';

function isLauncherFilter(intentFilter) {
  return intentFilter.category?.some(({ $ }) => $['android:name'] === LAUNCHER_CATEGORY) ?? false;
}

/**
 * Moves the launcher entry from MainActivity to an alias, like those of the alternate icons.
 * An icon change then switches between aliases, and MainActivity stays enabled for links and
 * for the timer notification.
 */
module.exports = function withDefaultLauncherAlias(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const intentFilters = activity['intent-filter'] ?? [];
    // A repeated prebuild finds the entry moved already.
    if (!intentFilters.some(isLauncherFilter)) return modConfig;

    activity['intent-filter'] = intentFilters.filter((filter) => !isLauncherFilter(filter));
    application['activity-alias'] ??= [];
    application['activity-alias'].push({
      $: {
        'android:name': ALIAS_NAME,
        'android:enabled': 'true',
        'android:exported': 'true',
        'android:targetActivity': '.MainActivity',
      },
      'intent-filter': intentFilters.filter(isLauncherFilter),
    });
    return modConfig;
  });
};
