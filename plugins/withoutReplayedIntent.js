const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';
const INTENT_RESET = `val historyFlag = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and historyFlag) != 0) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

/**
 * Android delivers an activity's first intent again when it recreates the activity, or starts it
 * from the recent apps. That would import the file that once launched the app a second time.
 */
module.exports = function withoutReplayedIntent(config) {
  return withMainActivity(config, (activityConfig) => {
    const { contents } = activityConfig.modResults;
    if (contents.includes(INTENT_RESET)) return activityConfig;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity does not contain ${ANCHOR}`);
    activityConfig.modResults.contents = contents.replace(ANCHOR, `${INTENT_RESET}\n    ${ANCHOR}`);
    return activityConfig;
  });
};
