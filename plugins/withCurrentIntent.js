const { withMainActivity } = require('expo/config-plugins');

const CREATE_FUNCTION = 'override fun onCreate(';
const SUPER_CALL = 'super.onCreate(null)';

const NEW_INTENT_OVERRIDE = `override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }`;

const INTENT_RESET = `val historyFlag = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and historyFlag) != 0) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

function insertBefore(contents, anchor, text) {
  if (!contents.includes(anchor)) throw new Error(`MainActivity does not contain ${anchor}`);
  return contents.replace(anchor, text + anchor);
}

/**
 * Makes `Linking.getInitialURL` return what the user has just opened.
 *
 * Android recreates an activity with its first intent, which would import that file again. A new
 * file then arrives in `onNewIntent`, which React Native drops until JavaScript has loaded.
 */
module.exports = function withCurrentIntent(config) {
  return withMainActivity(config, (activityConfig) => {
    const activity = activityConfig.modResults;
    if (activity.contents.includes(INTENT_RESET)) return activityConfig;
    const contents = insertBefore(activity.contents, SUPER_CALL, `${INTENT_RESET}\n    `);
    activity.contents = insertBefore(contents, CREATE_FUNCTION, `${NEW_INTENT_OVERRIDE}\n\n  `);
    return activityConfig;
  });
};
