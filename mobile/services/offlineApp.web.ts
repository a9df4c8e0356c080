/** Has the browser keep the build, so that it starts without a network. Browsers allow that on HTTPS and loopback only. */
export function keepAppOffline(): void {
  if (!__DEV__ && 'serviceWorker' in navigator) navigator.serviceWorker.register('/app/sw.js').catch(() => undefined);
}
