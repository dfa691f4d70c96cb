// A browser's photos go straight to the camera page, and are never written anywhere.

export const pickPhoto = async (): Promise<string | null> => null;

export function forgetPhotos(): void {}
