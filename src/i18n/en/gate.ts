export const gate = {
  late: 'Not valid at the gate',
  cancelled: '{{number}} was cancelled on {{when}}: {{reason}}',
} as const;

export const gateProblems = {} as const;
