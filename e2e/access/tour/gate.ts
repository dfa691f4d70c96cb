import { signerFrom } from '@/domain/gate/ed25519';
import { writePairingCode } from '@/domain/gate/pairing';
import { signPass } from '@/domain/gate/sign-pass';

import { typeKeys } from '../../support/keys';
import type { Guide } from './guide';

export async function gate(guide: Guide) {
  const { app, page, steps, word, exactly, type, see, at, open, visit, back, close } = guide;
  const signer = signerFrom(new Uint8Array(32));
  const now = Date.now();
  const pairing = {
    business: 'Northgate Stores',
    publicKey: signer.publicKey,
    earlierKeys: [],
    since: now,
    hours: 24,
  };
  const pass = {
    ...{ number: 'GP-00042', issuedAt: now, vehicleNo: 'MH12AB1234', replaces: null },
    ...{ partyName: 'Ravi Kumar', partyCompany: 'Acme' },
    lines: [{ name: 'Galvanised hexagon bolt M10', quantity: 1_250_000, unit: 'pcs' }],
  };
  async function scan(code: string, verdict: string) {
    await typeKeys(page, `${code}\n`);
    await see(`gate.verdict.${verdict}`);
    await at(verdict);
  }

  await page.goto('/');
  await open('gate.guard.use');
  await type('gate.pair.code', writePairingCode(pairing));
  await exactly('gate.guard.pair');
  await see('gate.guard.ready');
  await at('paired');
  await scan('GP-00041 3F9A-07C2-B81D', 'unsigned');
  await visit('gate.stopped', close);
  await at('back at the verdict');
  await scan(`GP-00042 3F9A-07C2-B81D ${signPass(pass, signer)}`, 'genuine');
  await open('gate.mark.left');
  await open('gate.guard.menu');
  const log = await app.download(() => exactly('gate.guard.shareWhole'));
  await exactly('gate.guard.menu');
  await open('gate.guard.pairings');
  await exactly('gate.guard.leave');

  await type('settings.business.name', 'Yard');
  await exactly('common.save');
  await exactly('common.tabs.settings');
  await exactly('gate.pair.title');
  await steps.button(word('printing.shareText')).waitFor();
  await at('pairing code');
  await visit('gate.pair.goodFor', close);
  await back();
  await open('gate.log.title');
  await app.pick(() => exactly('gate.log.choose'), log);
  await see('problems.gateLogForeign');
  await at('log refused');
}
