import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { t } from '@/i18n/t';
import { pickLogo } from '@/platform/exchange/logo';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { useAction } from '@/ui/hooks/useAction';
import { ButtonRow } from '@/ui/layout/layout';
import { RADIUS } from '@/ui/theme';

export function LogoField({ logo, onChange }: { logo: string; onChange(logo: string): void }): ReactElement {
  const choose = useAction(async () => {
    const picked = await pickLogo();
    if (picked.ok && picked.value !== null) onChange(picked.value);
    return picked;
  });
  return (
    <ButtonRow>
      {logo !== '' && (
        <Image
          source={{ uri: logo }}
          resizeMode="contain"
          alt={t('settings.business.logo')}
          aria-label={t('settings.business.logo')}
          style={styles.logo}
        />
      )}
      <Button
        icon="image-outline"
        label={t(logo === '' ? 'settings.business.chooseLogo' : 'settings.business.changeLogo')}
        onPress={() => void choose.run()}
      />
      {logo !== '' && (
        <IconButton
          icon="delete-outline"
          label={t('settings.business.removeLogo')}
          onPress={() => onChange('')}
        />
      )}
    </ButtonRow>
  );
}

// On white in both themes, as it will be on paper.
const styles = StyleSheet.create({
  logo: { width: 96, height: 64, borderRadius: RADIUS, backgroundColor: 'white' },
});
