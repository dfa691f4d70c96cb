// What the app and the camera page say to each other. On a phone it travels as JSON, through a web view.

export type PageCommand =
  /** Starts the live picture, from the lens of that name or else from one that faces away. */
  | { type: 'watch'; lens?: string }
  | { type: 'torch'; on: boolean }
  /** Makes the whole page a button for the system's camera, which only a touch inside the page may open. */
  | { type: 'offerPhoto'; label: string }
  | { type: 'readPhoto'; dataUri: string }
  | { type: 'beep'; good: boolean };

export interface LivePicture {
  lens: string;
  lenses: string[];
  torch: 'on' | 'off' | 'none';
}

export type PageEvent =
  | { type: 'ready' }
  | { type: 'broken'; reason: string }
  | { type: 'live'; picture: LivePicture }
  | { type: 'noCamera'; wasRefused: boolean }
  | { type: 'code'; code: string }
  | { type: 'readingPhoto' }
  /** Every code in the photo, the one nearest its middle first. */
  | { type: 'photo'; codes: string[] }
  | { type: 'notAPhoto' };

export interface CameraPage {
  send(command: PageCommand): void;
}

export type Report = (event: PageEvent) => void;
