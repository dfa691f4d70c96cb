export const records = {
  series: {
    shared: 'Numbered with gate passes. Tap to give it its own numbers.',
    share: 'Number with gate passes again',
  },
  future: {
    note: 'An entry is dated {{day, day}}, which has not come yet. Reports leave it out until its date is corrected.',
    open: 'Open the entry',
  },
} as const;

export const recordsProblems = {
  nothingOut: 'Nothing is out on {{number}}.',
  notOut: 'This item is no longer out on this pass.',
  moreThanOut: 'More than is out: {{out, quantity}} {{unit}} of {{item}} still out.',
  noQuantities: 'Enter a quantity for at least one item.',
  returnBeforeIssue: 'The pass was issued on {{issuedOn, day}}. Choose that day or a later one.',
  dayUnchanged: 'That is its date already. Choose another.',
  alreadyUndone: 'This record has already been undone.',
  recordFinal: 'This record is final, and cannot be changed.',
  passCancelled: 'Its pass has been cancelled, so this can no longer be undone.',
  recordInFuture:
    'An entry is dated {{day, day}}, which has not come yet. Check the device’s date, or correct that entry’s date first.',
  beforeParent: 'It follows a record of {{day, day}}. Choose that day or a later one.',
  afterFollower:
    'A return, write-off or undoing follows it on {{day, day}}. Choose that day or an earlier one.',
  dayBelowZero:
    '{{item}} would be below zero at the close of {{day, day}}. Check the day, or first enter what came in.',
  orderUnanswered:
    '{{item}} was counted on {{day, day}}. Say whether the goods moved before or after that count.',
  countInFuture: 'A count of {{item}} is dated {{day, day}}, which has not come yet. Correct its date first.',
  pastMovements: '{{item}} moved on {{day, day}}. A counted figure cannot be moved past that day.',
  undonePastCount:
    '{{item}} was counted on {{day, day}}. An undoing, or what it undid, cannot be moved past a count.',
  goodsMoveUnanswered: '{{item}} has been counted since. Say whether goods move now.',
  itemDeleted: '{{item}} has been deleted, so its stock can no longer change.',
  wouldSplit: 'This would leave a fraction of {{item}}, and {{unit}} takes whole numbers only.',
  dayInFuture: 'This day has not come yet. Choose today or an earlier day.',
  countOverlaps: 'A count under way already covers some of these items. Post or discard it first.',
  nothingToCount: 'There are no items here to count.',
  countClosed: 'This count has already been posted or discarded.',
  notInCount: '{{item}} is not in the category being counted.',
  inOtherCount: '{{item}} has been counted in another count. Post or discard that one first.',
  nothingCounted: 'Nothing has been counted yet.',
  countedTwice:
    'Before posting, say how much has no batch or number, even if that is 0, so that nothing counts twice: {{items}}',
  countOutdated: 'The figure for {{item}} no longer fits its stock. Count it again.',
  nothingMade: 'Add what it came back as.',
  tareOverGross: 'The tare weight cannot be more than the gross weight.',
  twoDecimals: 'Use at most 2 decimal places.',
  valueTooLarge: 'This line’s value is too large. Check its rate and quantity.',
  challanNumberLong:
    'A challan’s number has at most {{max}} characters, and {{number}} is longer. Shorten the prefix or the digits in Settings.',
} as const;
