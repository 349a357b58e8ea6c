const CHANNEL_NAME = 'local-store';

/** Notifies the app's iframe that the dev panel changed the local store. */
export const broadcastStoreChange = (): void => {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.postMessage('changed');
  channel.close();
};

export const onStoreChange = (listener: () => void): { remove(): void } => {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.onmessage = listener;
  return { remove: () => channel.close() };
};
