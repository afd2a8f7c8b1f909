import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function playLightHaptic(): void {
  // Feedback is optional: a device without a vibrator must not fail the action that it accompanies.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
