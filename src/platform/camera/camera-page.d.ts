/** Written by config/camera-page.js whenever Metro starts. */
declare module 'camera-page' {
  export const html: string;
}
