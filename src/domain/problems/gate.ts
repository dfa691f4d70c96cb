export type GateProblem =
  | { code: 'alreadyLeft'; number: string; at: number }
  | { code: 'lateNotForGate' }
  | { code: 'noSigningKey' }
  | { code: 'notAPairingCode' | 'pairingCodeDamaged' }
  | { code: 'notAGateLog' | 'gateLogDamaged' | 'gateLogNewer' | 'gateLogForeign' | 'gateLogEmpty' };
