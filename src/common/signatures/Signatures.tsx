import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { getSigning } from '@/data/records/signatures';
import { KINDS } from '@/domain/records/kinds';
import { PAD, type Signer } from '@/domain/records/signature';
import { t } from '@/i18n/t';
import { signerLabel } from '@/printouts/records/wording';
import { useRead } from '@/ui/books/reads';
import { Icon } from '@/ui/controls/Icon';
import { Section } from '@/ui/layout/layout';
import { RADIUS, space, useColors } from '@/ui/theme';

import { SignatureDialog } from './SignatureDialog';
import { SignatureInk } from './SignatureInk';

function SignatureBox({
  signer,
  path,
  onSign,
}: {
  signer: string;
  path?: string;
  onSign(): void;
}): ReactElement {
  const colors = useColors();
  const frame = [styles.box, { borderColor: colors.outline }];
  const content = (
    <View style={styles.content}>
      <View style={styles.ink}>
        {path ? (
          <SignatureInk path={path} weight={10} />
        ) : (
          <Icon name="draw" size={28} color={colors.primary} />
        )}
      </View>
      <Text variant="labelLarge" style={[styles.signer, !path && { color: colors.primary }]}>
        {signer}
      </Text>
    </View>
  );
  return path ? (
    <View accessible role="img" aria-label={t('printing.signatures.signed', { signer })} style={frame}>
      {content}
    </View>
  ) : (
    <TouchableRipple
      role="button"
      aria-label={t('printing.signatures.signAs', { signer })}
      borderless
      onPress={onSign}
      style={[frame, styles.unsigned]}
    >
      {content}
    </TouchableRipple>
  );
}

/** A box for each signer. A cancelled record shows what was signed, and takes no more. */
export function Signatures({ recordId }: { recordId: number }): ReactElement | null {
  const { data: signing, stale } = useRead(getSigning, recordId);
  const [role, setRole] = useState<Signer | null>(null);
  if (!signing || stale) return null;

  const { kind, cancelled, paths } = signing;
  const signers = KINDS[kind].signers.filter((signer) => paths[signer] || !cancelled);
  if (signers.length === 0) return null;
  return (
    <Section title={t('printing.signatures.title')}>
      <View style={styles.boxes}>
        {signers.map((signer) => (
          <SignatureBox
            key={signer}
            signer={signerLabel(kind, signer, t)}
            path={paths[signer]}
            onSign={() => setRole(signer)}
          />
        ))}
      </View>
      {role && (
        <SignatureDialog
          title={t('printing.signatures.signAs', { signer: signerLabel(kind, role, t) })}
          signing={{ recordId, kind, role }}
          onClose={() => setRole(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, maxWidth: 200, borderWidth: 1, borderRadius: RADIUS },
  unsigned: { borderStyle: 'dashed' },
  content: { padding: space.xs },
  ink: { aspectRatio: PAD.width / PAD.height, alignItems: 'center', justifyContent: 'center' },
  signer: { textAlign: 'center' },
});
