// A touch device keeps its full width, so that the tablet layout can be previewed.
const PHONE_WIDTH_CSS = `@media (pointer: fine) {
  body { background: #4A515A; }
  #root { max-width: 430px; margin: 0 auto; }
}`;

export function limitPageToPhoneWidth(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = PHONE_WIDTH_CSS;
  document.head.append(styleElement);
}
