export const camera = {} as const;

export const cameraProblems = {} as const;
