export const gate = {
  "late": "Not valid at the gate",
  "cancelled": "{{number}} was cancelled on {{when}}: {{reason}}",
  "left": "Left",
  "stopped": "Stopped",
  "leftOn": "{{number}} left the gate on {{when}}.",
  "leftAt": "Left {{when}}",
  "cancelWarning": "Cancel it only if its goods have come back, or to correct it.",
  "cancelledButLeft": "Cancelled, but left",
  "cancelledButLeftHelp": "This pass is cancelled, but its goods left the gate. Find out where they are.",
  "andMore": "and {{more, number}} more",
  "inBooks": "In the books",
  "inBooksHelp": "This is the check code of: {{record}}. If Check books finds nothing, all that was entered up to then is unchanged.",
  "changedHelp": "This record no longer agrees with its check code: {{record}}.",
  "group": "The gate",
  "mark": {
    "left": "Mark as left",
    "stopped": "Mark as stopped",
    "withNote": "Left, with a note"
  },
  "marked": {
    "left": "{{number}} is marked as left",
    "stopped": "{{number}} is marked as stopped"
  },
  "verdict": {
    "genuine": "Genuine",
    "alreadyLeft": "Already left",
    "replaced": "Replaced",
    "tooOld": "Too old",
    "future": "Dated in the future",
    "notFromStore": "Not from this store",
    "altered": "Altered",
    "unsigned": "Cannot be checked here",
    "notAPass": "Not a gate pass"
  },
  "why": {
    "genuine": "Compare the truck with this screen, not with the paper.",
    "replaced": "{{number}} has taken its place. Ask for that pass.",
    "tooOld": "Issued over {{hours, number}} h ago. Ask the storekeeper.",
    "future": "A clock is wrong. This phone says {{at, dateTime}}. Ask the storekeeper.",
    "notFromStore": "No paired device issued it. If the store has a new phone, pair with that.",
    "altered": "This is not what the store signed. Scan once more, then call the storekeeper.",
    "unsigned": "This code is not signed. The storekeeper can check it with Verify pass.",
    "notAPass": "Scan the QR code that stands with the check code on the pass."
  },
  "guard": {
    "use": "Use as a guard’s phone",
    "leave": "Stop using as a guard’s phone",
    "title": "Guard’s phone",
    "menu": "Log and pairing",
    "ready": "Ready for the first pass",
    "readyHelp": "Scan its QR code. Every scan is listed here.",
    "noCancellations": "This phone cannot know if a pass was cancelled.",
    "leftAnyway": "Left anyway",
    "totalsOnly": "{{lines}}: the code has room only for their totals. Count the load against these.",
    "total": "Total",
    "moreUnits": "Units with no room in the code: {{more, number}}. Ask the storekeeper.",
    "share": "Share log",
    "shareHint": "The last 7 days, and anything not yet shared",
    "shareWhole": "Share the whole log",
    "pairings": "Paired devices",
    "pair": "Pair",
    "pairHow": "On the storekeeper’s device, open Settings, then “Pair a guard’s phone”, and scan the code there. Take a pairing code from nobody else.",
    "pasteHint": "If it came in a message, paste it here.",
    "paired": "Paired with {{name}}",
    "pairFromMenu": "That is a pairing code. If it is the storekeeper’s, scan it under Paired devices.",
    "succeeded": "Its books are now on another device too. If this one is lost or no longer used, remove it.",
    "removeHelp": "New passes from this device will read “Not from this store”."
  },
  "pair": {
    "title": "Pair a guard’s phone",
    "about": "Check passes at the gate, with no network",
    "how": "Open this app on the guard’s phone, choose “Use as a guard’s phone”, and scan this code.",
    "code": "Pairing code",
    "device": "Device {{name}}",
    "goodFor": "A pass is good for {{hours, number}} h",
    "hours": "Hours that a pass is good for",
    "hoursHint": "After a change, pair each guard’s phone again.",
    "keyNote": "The code is no secret, and cannot make a pass. The key that signs is in no backup, so pair again if you move to another device.",
    "notInSample": "Sample passes are not signed, so that no guard can take one for a real pass. Leave the sample to pair a phone."
  },
  "log": {
    "title": "Read a guard’s log",
    "how": "The guard sends you a file with “Share log”. Save it on this device and choose it here. Each entry counts once, however often it is sent.",
    "choose": "Choose log file",
    "taken": "New gate entries: {{added, number}}. Already in the books: {{known, number}}.",
    "strangers": "Left out, because these books have no such pass: {{strangers, number}}. They may be another device’s, or newer than a restored backup.",
    "doubts": "Scans that were not Genuine"
  },
  "today": {
    "title": "Share today",
    "about": "The day’s work as a short message",
    "passes": "Gate passes",
    "deliveries": "Goods in",
    "adjustments": "Adjustments and corrections",
    "overdue": "Overdue",
    "low": "Low stock",
    "code": "Latest check code"
  }
} as const;

export const gateProblems = {
  "alreadyLeft": "{{number}} has already left, on {{at, dateTime}}.",
  "lateNotForGate": "This pass was entered after its goods had gone, so nothing can leave on it.",
  "noSigningKey": "This device’s signing key cannot be read or stored, so passes are issued unsigned. Free some storage, and try again.",
  "notAPairingCode": "That is not a pairing code. The storekeeper finds it in Settings, under “Pair a guard’s phone”.",
  "pairingCodeDamaged": "Part of this pairing code is missing or changed. Scan it again, or copy all of it.",
  "notAGateLog": "This file is not a guard’s log. Choose the one whose name begins with “gate-log”.",
  "gateLogDamaged": "This log was cut short or changed, so none of it was read. Ask the guard to share it again.",
  "gateLogNewer": "This log is from a newer version of the app. Update the app on this device.",
  "gateLogForeign": "None of this log’s passes is in these books, so nothing was added. It is from another store’s gate, or its passes were issued on another device or after a restored backup.",
  "gateLogEmpty": "There are no scans of passes in this part of the log."
} as const;
