import { beep } from './beep.web';
import { loadDecoder, type DecoderSource } from './decoder.web';
import { liveCamera } from './live.web';
import { photoButton, readPhoto } from './photo.web';
import type { CameraPage, PageCommand, Report } from '../messages';

export interface OpenPage extends CameraPage {
  close(): void;
}

/** All that needs a browser: the picture and the decoder. It has no words, and does only what it is sent. */
export function openPage(root: HTMLElement, decoder: DecoderSource, report: Report): OpenPage {
  const fail = (error: unknown): void => report({ type: 'broken', reason: String(error) });
  const read = (address: string): void => void readPhoto(address, report).catch(fail);
  let watching: PageCommand | undefined;
  const camera = liveCamera((event) => {
    if (event.type === 'noCamera') watching = undefined;
    report(event);
  });

  function send(command: PageCommand): void {
    switch (command.type) {
      case 'watch':
        watching = command;
        root.replaceChildren(camera.video);
        return void camera.watch(command.lens).catch(fail);
      case 'torch':
        return void camera.setTorch(command.on);
      case 'offerPhoto':
        return root.replaceChildren(photoButton(command.label, read));
      case 'readPhoto':
        return read(command.dataUri);
      case 'beep':
        return beep(command.good);
    }
  }

  // A camera that nobody is looking at must count nothing.
  function followVisibility(): void {
    if (document.hidden) camera.stop();
    else if (watching) send(watching);
  }
  document.addEventListener('visibilitychange', followVisibility);

  function close(): void {
    document.removeEventListener('visibilitychange', followVisibility);
    camera.stop();
  }

  loadDecoder(decoder).then(() => report({ type: 'ready' }), fail);
  return { send, close };
}
