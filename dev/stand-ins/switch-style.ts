// react-native-web draws a small switch and ignores thumbColor while it is on.
const SWITCH_STYLE = `
  div:has(> input[role='switch']) { width: 50px !important; height: 30px !important; }
  div:has(> input[role='switch']:disabled) { opacity: 0.5; }
  div:has(+ div + input[role='switch']) { height: 100%; border-radius: 15px !important; }
  div:has(+ input[role='switch']) {
    width: 26px !important; height: 26px !important; margin: 2px !important;
    background: white !important;
  }
  div:has(+ input[role='switch']:checked) { margin-left: -28px !important; }`;

/** Draws switches at the size and in the colours that a phone does. */
export function emulatePhoneSwitch(): void {
  const style = document.createElement('style');
  style.textContent = SWITCH_STYLE;
  document.head.append(style);
}
