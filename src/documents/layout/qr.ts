import { encode } from 'uqr';

/** The white that a reader needs around the code, in modules. */
const QUIET = 3;

export interface Drawing {
  /** How many modules wide it is, with its quiet zones. */
  modules: number;
  /** The SVG element, given its CSS. */
  svg(style: string): string;
}

export function qrCode(content: string): Drawing {
  const { data, size } = encode(content, { ecc: 'M', border: QUIET });
  const runs = data.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(
      ({ 0: run, index }) => `M${index} ${y}h${run.length}v1h-${run.length}z`,
    ),
  );
  return {
    modules: size,
    svg: (style) => `<svg style="${style}" viewBox="0 0 ${size} ${size}"><path d="${runs.join('')}"/></svg>`,
  };
}
