export function createFakeClipboard() {
  const clipboard = {
    text: '',
    copyText(text: string) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
