import { useEffect, useState, type RefObject } from 'react';

import { t } from '@/i18n/t';
import type { CameraPage, LivePicture, PageEvent } from '@/platform/camera/messages';
import { forgetPhotos, pickPhoto } from '@/platform/camera/photos';
import { cameraWays } from '@/platform/camera/ways';
import { changeNotes, readNotes } from '@/platform/device/device-notes';
import { logError } from '@/platform/errors/log';

export type Trouble = 'refused' | 'noCamera' | 'noCode' | 'notAPhoto' | 'broken';

export interface CameraState {
  stage: 'waiting' | 'live' | 'photo' | 'broken';
  picture?: LivePicture;
  trouble?: Trouble;
  /** The codes of a photo that holds several. Only the user knows which was meant. */
  choices?: string[];
}

export interface Camera extends CameraState {
  hear(event: PageEvent): void;
  choose(code: string): void;
  retry(): void;
  nextLens(): void;
  switchTorch(): void;
  openPicker(): void;
}

/** Leads the camera page: live where the build and the user allow it, and otherwise by photos. */
export function useCamera(page: RefObject<CameraPage | null>, onCode: (code: string) => void): Camera {
  const { isLive, photoFrom } = cameraWays();
  const [state, setState] = useState<CameraState>({ stage: 'waiting' });
  useEffect(() => forgetPhotos, []);

  function watch(): void {
    setState({ stage: 'waiting' });
    page.current?.send({ type: 'watch', lens: readNotes().lens });
  }

  function offerPhoto(outcome: Pick<CameraState, 'trouble' | 'choices'> = {}): void {
    forgetPhotos();
    setState({ stage: 'photo', ...outcome });
    if (photoFrom !== 'picker') page.current?.send({ type: 'offerPhoto', label: photoLabel() });
  }

  function choose(code: string): void {
    offerPhoto();
    onCode(code);
  }

  function hear(event: PageEvent): void {
    switch (event.type) {
      case 'ready':
        return isLive ? watch() : offerPhoto();
      case 'live':
        return setState({ stage: 'live', picture: event.picture });
      case 'noCamera':
        return offerPhoto({ trouble: event.wasRefused ? 'refused' : 'noCamera' });
      case 'code':
        return onCode(event.code);
      case 'readingPhoto':
        return setState({ stage: 'waiting' });
      case 'notAPhoto':
        return offerPhoto({ trouble: 'notAPhoto' });
      case 'photo':
        if (event.codes.length === 0) return offerPhoto({ trouble: 'noCode' });
        if (event.codes.length > 1) return offerPhoto({ choices: event.codes });
        return choose(event.codes[0]!);
      case 'broken':
        logError(new Error(event.reason));
        return setState({ stage: 'broken', trouble: 'broken' });
    }
  }

  function nextLens(): void {
    if (!state.picture) return;
    const { lens, lenses } = state.picture;
    changeNotes({ lens: lenses[(lenses.indexOf(lens) + 1) % lenses.length] });
    watch();
  }

  async function openPicker(): Promise<void> {
    setState({ stage: 'waiting' });
    try {
      const dataUri = await pickPhoto();
      if (dataUri) page.current?.send({ type: 'readPhoto', dataUri });
      else setState(state);
    } catch (error) {
      logError(error);
      offerPhoto({ trouble: 'notAPhoto' });
    }
  }

  return {
    ...state,
    hear,
    choose,
    // A broken page has been unmounted. The new one starts the camera when it is ready.
    retry: watch,
    nextLens,
    switchTorch: () => page.current?.send({ type: 'torch', on: state.picture?.torch === 'off' }),
    openPicker: () => void openPicker(),
  };
}

export function photoLabel(): string {
  return t(cameraWays().photoFrom === 'cameraApp' ? 'camera.takePhoto' : 'camera.choosePhoto');
}
