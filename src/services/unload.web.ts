const ask = (event: BeforeUnloadEvent) => event.preventDefault();

/** Has the browser ask before it reloads or closes the page. Returns the way to stop. */
export function askBeforeUnload() {
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
