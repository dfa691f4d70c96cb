let audio: AudioContext | undefined;

/** A scanner's sounds, for someone whose eyes are on the goods: short and high, or long and low. */
export function beep(good: boolean): void {
  audio ??= new AudioContext();
  const tone = new OscillatorNode(audio, { type: 'square', frequency: good ? 1900 : 330 });
  tone.connect(new GainNode(audio, { gain: 0.08 })).connect(audio.destination);
  tone.start();
  tone.stop(audio.currentTime + (good ? 0.08 : 0.35));
}
