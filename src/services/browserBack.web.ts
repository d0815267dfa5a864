/** Gives the browser's Back to an open dialog, so that it closes and the page behind it stays. */
export function interceptBack(onBack: () => void): () => void {
  function onNavigate(event: NavigateEvent) {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }
  window.navigation?.addEventListener('navigate', onNavigate);
  return () => window.navigation?.removeEventListener('navigate', onNavigate);
}
