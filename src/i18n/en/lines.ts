export const lines = {
  scanned: '{{item}}: {{typed}} {{unit}}',
  notAdded: 'There is no room for another line: {{item}}',
  labels: 'Labels for {{item}}: {{copies, number}}',
  onlyArchived: 'Only archived items match',
  bringBack: 'Bring back {{item}}',
} as const;
