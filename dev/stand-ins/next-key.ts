// react-native-web ignores submitBehavior="submit" and blurs a single-line input after Return.

/** Keeps the focus after Return in an input with returnKeyType="next", as a phone does. */
export function emulateNextKey(): void {
  document.addEventListener(
    'keydown',
    ({ key, target }) => {
      if (key !== 'Enter' || !(target instanceof HTMLInputElement)) return;
      if (target.enterKeyHint === 'next') target.blur = () => undefined;
    },
    { capture: true },
  );
  document.addEventListener('keyup', ({ target }) => {
    if (target instanceof HTMLInputElement)
      setTimeout(() => Reflect.deleteProperty(target, 'blur'));
  });
}
