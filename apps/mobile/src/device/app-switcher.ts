import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** iOS blurs its picture of the app. Android blanks it, by a flag that also refuses screenshots. */
export function hideInAppSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === 'ios')
    return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
  return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
