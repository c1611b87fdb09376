import ar from '../src/locale/ar';
import ckb from '../src/locale/ckb';
import de from '../src/locale/de';
import en from '../src/locale/en';
import ku from '../src/locale/ku';
import tr from '../src/locale/tr';

/** The texts of iOS's permission dialogs: the same ones that the app shows after a refusal. */
function buildUsageDescriptions({ common }: Pick<typeof en, 'common'>): Record<string, string> {
  return {
    NSMicrophoneUsageDescription: common.permissions.microphone.message,
    NSCameraUsageDescription: common.permissions.camera.message,
    NSLocationWhenInUseUsageDescription: common.permissions.location.message,
  };
}

export const DEFAULT_USAGE_DESCRIPTIONS = buildUsageDescriptions(en);

export const NATIVE_LOCALES = Object.fromEntries(
  Object.entries({ ar, ckb, de, en, ku, tr }).map(([language, translation]) => [
    language,
    { ios: buildUsageDescriptions(translation) },
  ]),
);
