const { withAppDelegate } = require('expo/config-plugins');

const MARK = 'isExcludedFromBackup';
const AT_LAUNCH = /(didFinishLaunchingWithOptions launchOptions:[^{]*\{\n)/;

const SWIFT = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var keptOnThisPhone = URLResourceValues()
      keptOnThisPhone.${MARK} = true
      try? documents.setResourceValues(keptOnThisPhone)
    }

`;

/**
 * iOS copies an app's documents folder to iCloud, and ours holds unsent faces and sick notes. expo-file-system
 * cannot mark a folder, and the cache is no place for them, so the app delegate marks it at each launch.
 */
module.exports = function keepOutOfBackups(app) {
  return withAppDelegate(app, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(MARK)) return mod;
    if (!AT_LAUNCH.test(contents))
      throw new Error('keepOutOfBackups cannot find the app delegate’s launch method.');
    mod.modResults.contents = contents.replace(AT_LAUNCH, `$1${SWIFT}`);
    return mod;
  });
};
