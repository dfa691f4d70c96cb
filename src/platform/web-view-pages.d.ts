/** Written by config/web-view-pages.js whenever Metro starts. */
declare module 'web-view-pages/*' {
  export const html: string;
}
