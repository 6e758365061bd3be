import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate, withMainActivity } from 'expo/config-plugins';

// With the scene life cycle, the shortcut that launches the app is not in the launch options.
const SWIFT_HANDLER = `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    _ = ExpoQuickActionsAppDelegate().application(application, didFinishLaunchingWithOptions: [.shortcutItem: shortcutItem])
    super.application(application, performActionFor: shortcutItem, completionHandler: completionHandler)
  }`;

// When Android restores the task of a killed process, onCreate receives the task's old intent.
const KOTLIN_HANDLER = `  override fun onNewIntent(intent: android.content.Intent) {
    expo.modules.quickactions.QuickActionsSingleton.launchAction =
      expo.modules.quickactions.ExpoQuickActionsModule.convertShortcutIntent(intent)
    super.onNewIntent(intent)
  }`;

/** Inserts `code` after the line that matches `anchor`. Throws if no line matches. */
function insertCode(file: { contents: string }, tag: string, anchor: RegExp, code: string): void {
  const options = { src: file.contents, newSrc: code, tag, anchor, offset: 1, comment: '//' };
  file.contents = CodeGenerator.mergeContents(options).contents;
}

/**
 * expo-quick-actions 6.0.2 drops a shortcut that arrives after the launch but before JavaScript has
 * loaded. These handlers record it as the initial action. Remove them once the library does so.
 */
export function addLaunchShortcutHandlers(config: ExpoConfig): ExpoConfig {
  const iosConfig = withAppDelegate(config, (modConfig) => {
    const file = modConfig.modResults;
    insertCode(file, 'shortcut-import', /^import React$/, 'internal import ExpoQuickActions');
    insertCode(file, 'shortcut-handler', /^class AppDelegate/, SWIFT_HANDLER);
    return modConfig;
  });
  return withMainActivity(iosConfig, (modConfig) => {
    insertCode(modConfig.modResults, 'shortcut-handler', /^class MainActivity/, KOTLIN_HANDLER);
    return modConfig;
  });
}
