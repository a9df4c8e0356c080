import { CLOSE_SIGNED_OUT } from '@cards/domain/feed';
import { Refusal } from '@cards/domain/refusal';
import { type ApiClient, Unreachable } from '../api/client';
import { RetryLoop } from './retryLoop';

/** Listens for the server's nudges. The greeting that it gets on each connect is one too, which covers any gap. */
export class NudgeSocket {
  private socket: WebSocket | undefined;
  private readonly loop = new RetryLoop(() => this.api.withToken((token) => this.listen(token)));

  constructor(
    private readonly api: ApiClient,
    private readonly onNudge: () => void,
  ) {}

  /** Connects afresh: after a pause or a change of network, the old socket may be dead without knowing it. */
  reconnect(): void {
    this.socket?.close();
    this.loop.start();
  }

  close(): void {
    this.loop.stop();
    this.socket?.close();
  }

  /** Ends when the socket does. Only a socket that never got through counts as a failure. */
  private listen(accessToken: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const socket = (this.socket = new WebSocket(`${this.api.serverUrl.replace(/^http/, 'ws')}/realtime`));
      let heard = false;
      socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
      socket.onmessage = () => {
        heard = true;
        this.onNudge();
      };
      socket.onclose = ({ code }) => {
        if (!heard) return reject(code === CLOSE_SIGNED_OUT ? new Refusal('signed_out') : new Unreachable('No socket'));
        // The pull finds out whether the link or the sign-in has gone.
        this.onNudge();
        this.loop.kick();
        resolve();
      };
    });
  }
}
