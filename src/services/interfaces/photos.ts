import type { View } from 'react-native';

export interface PhotoLibrary {
  /** Resolves to the URI of a resized temporary JPEG, or to null when the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** Asks for permission where it is needed. Rejects when the write fails. */
  savePhoto(uri: string): Promise<'saved' | 'denied'>;
}

export interface PosterCapture {
  /** Resolves to the URI of a temporary PNG of `view`. */
  capture(view: View, sizePx: { width: number; height: number }): Promise<string>;
}
