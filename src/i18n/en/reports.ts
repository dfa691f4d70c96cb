export const reports = {
  chart: {
    range: 'Between {{lowest, quantity}} and {{highest, quantity}} {{unit}}',
    threshold: '- - Threshold {{threshold, quantity}}',
    spoken:
      'Stock since {{from, date}}: lowest {{lowest, quantity}}, highest {{highest, quantity}}, now {{quantity, quantity}} {{unit}}.',
    spokenWithThreshold:
      'Stock since {{from, date}}: lowest {{lowest, quantity}}, highest {{highest, quantity}}, now {{quantity, quantity}} {{unit}}. The threshold is {{threshold, quantity}}.',
  },
} as const;

export const reportsProblems = {} as const;
