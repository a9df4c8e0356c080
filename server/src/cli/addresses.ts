import { networkInterfaces } from 'node:os';

const EVERY_INTERFACE = ['0.0.0.0', '::'];

const urlOf = (host: string, port: number) => `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

/** Where to find a server that listens on this host and port. */
export function describeAddresses(host: string, port: number): string {
  const everywhere = EVERY_INTERFACE.includes(host);
  const networks = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal, address }) => !internal && (everywhere ? family === 'IPv4' : address === host));
  return [
    `Work Planning Cards is at ${urlOf(everywhere ? '127.0.0.1' : host, port)}/app/`,
    ...networks.map(({ address }) => `Server address for a phone on this network: ${urlOf(address, port)}`),
  ].join('\n');
}
