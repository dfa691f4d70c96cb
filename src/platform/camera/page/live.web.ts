import { countOnce } from '@/domain/camera/count-once';

import { frameReader } from './frames.web';
import type { LivePicture, Report } from '../messages';

/** A pass's dense QR code needs this many pixels from as far away as a phone can focus. */
const SIZE = { width: { ideal: 1920 }, height: { ideal: 1080 } };
/** Between frames, so that the screen answers and the phone stays cool. */
const REST_MS = 60;

export interface LiveCamera {
  video: HTMLVideoElement;
  /** Reports codes, and resolves once the camera has been stopped or lost. */
  watch(lens?: string): Promise<void>;
  setTorch(on: boolean): Promise<void>;
  stop(): void;
}

const release = (stream: MediaStream | undefined): void =>
  stream?.getTracks().forEach((track) => track.stop());

async function listLenses(): Promise<MediaDeviceInfo[]> {
  return (await navigator.mediaDevices.enumerateDevices()).filter(({ kind }) => kind === 'videoinput');
}

/** A lens goes by its name, since a web view gives it a new id each time. Names show only while one is open. */
async function openLens(name: string | undefined): Promise<{ stream: MediaStream; lenses: string[] }> {
  const open = (lens: MediaTrackConstraints): Promise<MediaStream> =>
    navigator.mediaDevices.getUserMedia({ video: { ...SIZE, ...lens } });
  const openRear = (): Promise<MediaStream> => open({ facingMode: 'environment' });
  const rear = await openRear();
  const all = await listLenses();
  const lenses = [...new Set(all.map(({ label }) => label))];
  const wanted = all.find(({ label }) => label === name);
  if (!wanted || rear.getVideoTracks()[0]!.label === name) return { stream: rear, lenses };
  // Many phones can open only one lens at a time.
  release(rear);
  try {
    return { stream: await open({ deviceId: { exact: wanted.deviceId } }), lenses };
  } catch {
    // Phones also list lenses that give no picture, such as the one for face unlock. The switch passes over it.
    return { stream: await openRear(), lenses: lenses.filter((lens) => lens !== name) };
  }
}

export function liveCamera(report: Report): LiveCamera {
  const video = Object.assign(document.createElement('video'), {
    autoplay: true,
    muted: true,
    playsInline: true,
    // Without a poster, Android draws a large play button until the first frame.
    poster: 'data:,',
  });
  video.style.cssText = 'display:block;width:100%;height:100%;object-fit:cover';
  video.setAttribute('aria-hidden', 'true');
  const readFrame = frameReader(video);
  // This outlasts a change of lens, in which the code in view stays the same code.
  const count = countOnce();
  let current: { stream?: MediaStream; picture?: LivePicture } | undefined;

  function stop(): void {
    release(current?.stream);
    current = undefined;
    video.srcObject = null;
  }

  async function watch(lens?: string): Promise<void> {
    stop();
    const session: NonNullable<typeof current> = (current = {});
    const lose = (error?: Error): undefined => {
      if (current !== session) return;
      stop();
      report({ type: 'noCamera', wasRefused: error?.name === 'NotAllowedError' });
    };
    const opened = await openLens(lens).catch(lose);
    if (!opened || current !== session) return release(opened?.stream);

    const track = opened.stream.getVideoTracks()[0]!;
    track.onended = () => lose();
    video.srcObject = session.stream = opened.stream;
    // A lens that faces the user, as a PC's does, is far easier to aim as a mirror.
    video.style.transform = track.getSettings().facingMode === 'environment' ? '' : 'scaleX(-1)';
    const { torch } = track.getCapabilities() as { torch?: boolean };
    session.picture = { lens: track.label, lenses: opened.lenses, torch: torch ? 'off' : 'none' };
    report({ type: 'live', picture: session.picture });

    for (let last = performance.now(); current === session;) {
      const sightings = await readFrame();
      const now = performance.now();
      const code = sightings && count(sightings, now - last);
      if (code) report({ type: 'code', code });
      last = now;
      await new Promise((resolve) => setTimeout(resolve, REST_MS));
    }
  }

  async function setTorch(on: boolean): Promise<void> {
    const session = current;
    if (!session?.stream || !session.picture) return;
    const advanced = [{ torch: on } as MediaTrackConstraintSet];
    const torch = await session.stream
      .getVideoTracks()[0]!
      .applyConstraints({ advanced })
      .then<LivePicture['torch'], 'none'>(
        () => (on ? 'on' : 'off'),
        () => 'none',
      );
    if (current === session) report({ type: 'live', picture: { ...session.picture, torch } });
  }

  return { video, watch, setTorch, stop };
}
