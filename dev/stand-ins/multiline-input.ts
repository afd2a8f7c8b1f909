// react-native-web renders a multiline TextInput as a textarea that neither grows with its text nor
// supports submitBehavior="submit".

/** Presses the send button, which follows the input's frame in MessageInput and EntryRow. */
function submitOnReturn(event: KeyboardEvent): void {
  const { target } = event;
  const isReturn = event.key === 'Enter' && !event.shiftKey && !event.isComposing;
  if (!isReturn || !(target instanceof HTMLTextAreaElement) || !target.enterKeyHint) return;
  const sendButton = target.parentElement?.parentElement?.nextElementSibling;
  if (!(sendButton instanceof HTMLButtonElement)) return;
  event.preventDefault();
  sendButton.click();
}

/** Makes the preview's multiline inputs behave as they do on a phone. */
export function emulateMultilineInput(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
  document.addEventListener('keydown', submitOnReturn, { capture: true });
}
