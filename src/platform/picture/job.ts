/** A printout to draw as a PNG in black and white. */
export interface PictureJob {
  html: string;
  /** The picture's width. It shows the middle of the page, as a thermal head does. */
  dots: number;
  dotsPerPixel: number;
}

/** The PNG is in base64, since only text leaves a web view. */
export type Drawn = { png: string } | { reason: string };

export interface EaselProps {
  job: PictureJob;
  onDone(drawn: Drawn): void;
}
