export type NetworkMode = 'online' | 'failing' | 'hanging';

/** Resolves to the reply, rejects or never settles, according to `mode`. */
export function sendReply<T>(mode: NetworkMode, createReply: () => Promise<T> | T): Promise<T> {
  switch (mode) {
    case 'online':
      return Promise.resolve(createReply());
    case 'failing':
      return Promise.reject(new Error('Injected network failure'));
    case 'hanging':
      return new Promise<never>(() => undefined);
  }
}
