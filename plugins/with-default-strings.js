const { AndroidConfig, withStringsXml } = require('expo/config-plugins');
const { android: englishStrings } = require('../locales/native/en.json');

/** Makes the English strings Android's defaults: Expo writes `locales` only as translations. */
module.exports = function withDefaultStrings(config) {
  return withStringsXml(config, (modConfig) => {
    const items = Object.entries(englishStrings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value })
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });
};
