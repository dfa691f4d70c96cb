export const records = {} as const;

export const recordsProblems = {
  nothingOut: 'Nothing is out on {{number}}.',
  notOut: 'This item is no longer out on this pass.',
  moreThanOut: 'More than is out: {{out, quantity}} {{unit}} of {{item}} still out.',
  noQuantities: 'Enter a quantity for at least one item.',
  returnBeforeIssue: 'The pass was issued on {{issuedOn, day}}. Choose that day or a later one.',
  returnInFuture: 'This day has not come yet. Choose today or an earlier day.',
  countOverlaps: 'A count under way already covers some of these items. Post or discard it first.',
  nothingToCount: 'There are no items here to count.',
  countClosed: 'This count has already been posted or discarded.',
  notInCount: '{{item}} is not in the category being counted.',
  inOtherCount: '{{item}} has been counted in another count. Post or discard that one first.',
  nothingCounted: 'Nothing has been counted yet.',
  countOutdated: 'The figure for {{item}} no longer fits its stock. Count it again.',
} as const;
