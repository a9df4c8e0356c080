import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Session } from './session';
import { NudgeSocket } from './sync/socket';

/** Covers a socket that died silently, and edits that another tab queued before it closed. */
const CHECK_EVERY_MS = 60_000;

/** Keeps a session syncing for as long as the app shows it. Returns the function that stops that. */
export function keepConnected({ api, engine, serverUrl }: Session): () => void {
  const socket = new NudgeSocket(api, engine.pullSoon);
  const resume = () => {
    engine.wake();
    socket.reconnect();
  };

  // Left alone, NetInfo probes a third party. Our own requests are the test of whether the server can be reached.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  let network: string | undefined;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
    const previous = network;
    network = isConnected === false ? 'none' : type;
    if (network === 'none') engine.status.update({ online: false });
    else if (previous && previous !== network) resume();
  });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && resume());
  const timer = setInterval(engine.wake, CHECK_EVERY_MS);
  resume();

  return () => {
    stopWatchingNetwork();
    foreground.remove();
    clearInterval(timer);
    socket.close();
  };
}
