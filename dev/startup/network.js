// This computer's ports and address.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

export async function requireFreePort(port, setting) {
  const probe = createServer().listen(Number(port), '127.0.0.1');
  await once(probe, 'listening').catch((error) => {
    const otherwise = setting ? `, or set ${setting} to another` : '';
    throw new Error(`Port ${port} cannot be used (${error.code}). Stop what runs on it${otherwise}.`);
  });
  await once(probe.close(), 'close');
}

/** The address by which a phone on the same network reaches this computer. */
export function lanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.LAN_ADDRESS || found?.address;
  if (!address)
    throw new Error("This computer is on no network. Join the phone's Wi-Fi, or set LAN_ADDRESS.");
  return address;
}
