const { withAppDelegate, withInfoPlist } = require('expo/config-plugins');

const END_OF_LAUNCH = /^ *return super\.application\(application, didFinishLaunchingWithOptions/m;

// A development build is left out, since its launcher has to ask which bundle to load.
const START_WITHOUT_SCENE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if application.connectedScenes.isEmpty {
        self.reactNativeFactory?.startReactNative(withModuleName: "main", in: nil, launchOptions: nil)
      }
    }
#endif

`;

function editAppDelegate(source) {
  if (source.includes(START_WITHOUT_SCENE)) return source;
  if (!END_OF_LAUNCH.test(source)) throw new Error('The AppDelegate is not Expo’s template.');
  return source.replace(END_OF_LAUNCH, `${START_WITHOUT_SCENE}$&`);
}

/**
 * Expo's scene delegate starts React Native, and iOS may connect no scene when it launches the app
 * for a background task, which would then find no JavaScript. A later scene joins the running host.
 */
module.exports = (config) => {
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = editAppDelegate(mod.modResults.contents);
    return mod;
  });
  // expo-task-manager's plugin applies itself, and adds a mode that only expo-background-fetch uses.
  return withInfoPlist(config, (mod) => {
    const { UIBackgroundModes: modes } = mod.modResults;
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
};

module.exports.editAppDelegate = editAppDelegate;
