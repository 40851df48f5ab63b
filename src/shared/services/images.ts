import type {View} from 'react-native';

export type PhotoSource = 'camera' | 'library';

export interface Photo {
  /** For an `Image`. */
  uri: string;
  /** Adds the photo to a multipart body, which each runtime does its own way. */
  appendTo(form: FormData, field: string): void;
}

export type PhotoResult =
  | {outcome: 'picked'; photo: Photo}
  | {outcome: 'cancelled' | 'denied' | 'tooLarge' | 'failed'};

export interface PhotoPicker {
  pick(source: PhotoSource): Promise<PhotoResult>;
}

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** The view as a base64 PNG of that size. */
  capturePng(view: View, size: PixelSize): Promise<string>;
}
