export const parties = {
  "title": "Parties",
  "hint": "Receivers and suppliers",
  "one": "Party",
  "search": "Search parties",
  "show": {
    "all": "All",
    "holding": "Holding goods",
    "hidden": "Hidden"
  },
  "none": {
    "all": "No parties yet",
    "holding": "Nobody holds any of your goods",
    "hidden": "No party is hidden"
  },
  "noneHelp": "Everyone on a pass or an inward note is listed here by itself. You can also add or import them.",
  "noMatch": "No party matches",
  "noMatchHelp": "Try part of a name, company, phone or tax ID.",
  "add": "Add party",
  "edit": "Edit party",
  "editHelp": "Records already entered keep the details that they were issued with.",
  "name": "Name",
  "nameHint": "A person, a firm or a site",
  "address": "Address",
  "taxId": "Tax ID",
  "open": "Open {{name}}",
  "options": "Options for {{name}}",
  "hide": "Hide",
  "hideHelp": "It is no longer suggested. Its records stay.",
  "isHidden": "This party is hidden, so it is not suggested.",
  "unhide": "Show again",
  "merge": {
    "title": "Merge into another party",
    "help": "For a name that is misspelt or listed twice",
    "search": "Find the party to keep",
    "question": "Merge these two?",
    "body": "{{going}} leaves the list, and its records and the goods that it holds count under {{staying}}. Each record still prints as it was issued.",
    "taxIdsDiffer": "Their tax IDs differ: {{going}} and {{staying}}. Check that they are one party.",
    "confirm": "Merge",
    "done": "Merged into {{name}}"
  },
  "otherNames": "Earlier names",
  "separate": {
    "confirm": "Separate",
    "named": "Separate {{name}}",
    "body": "It becomes a party of its own again, with the records that it had before. Then check the phone, address and tax ID of both."
  },
  "view": {
    "holds": "Still holds",
    "sent": "Sent",
    "supplied": "Supplied",
    "records": "Records"
  },
  "lastOn": "Last on {{day, day}}",
  "keepDetails": "Keep the details of {{name}}",
  "nowCalled": "This is an earlier name of {{name}}, and counts under it.",
  "sameDocument": "{{reference}} from this supplier is already on {{number}} of {{day, day}}.",
  "noRecords": "No records yet",
  "noRecordsHelp": "Type the first letters of the name on a pass or an inward note, and tap it.",
  "noGoods": "All of it was cancelled"
} as const;

export const partiesProblems = {
  "partyMissing": "This party is no longer in the list.",
  "samePartyTwice": "These are one party already. Choose another.",
  "duplicateParty": "The list has this party already, as {{name}}. Merge the two, or give a company that tells them apart."
} as const;
