import type { ReactElement } from 'react';

import { AppLanguageMenu, PrintLanguageMenu } from '@/common/language/LanguageMenus';
import { PAIRED_KEYS } from '@/data/gate/paired';
import { t } from '@/i18n/t';
import { shareLog } from '@/platform/errors/share-log';
import { useAppNavigation, type Routes } from '@/routes';
import { usePreference } from '@/ui/books/usePreference';
import { useAction } from '@/ui/hooks/useAction';
import { Section } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';

import { useDeviceNotes } from '../backup/useDeviceNotes';

type PlainRoute = { [Name in keyof Routes]: Routes[Name] extends undefined ? Name : never }[keyof Routes];

function Link({
  to,
  ...row
}: {
  to: PlainRoute;
  icon: string;
  title: string;
  detail?: string;
}): ReactElement {
  const navigation = useAppNavigation();
  return <Row {...row} accessibilityLabel={row.title} onPress={() => navigation.navigate(to)} />;
}

export function SettingsScreen(): ReactElement {
  const { backedUpAt } = useDeviceNotes();
  const [pairedKeys = []] = usePreference(PAIRED_KEYS);
  const share = useAction(shareLog);
  return (
    <Screen title={t('common.tabs.settings')} body="rows">
      <Section inset title={t('settings.groups.business')}>
        <Link
          to="Business"
          icon="domain"
          title={t('settings.business.title')}
          detail={t('settings.rows.businessHint')}
        />
        <Link
          to="Numbering"
          icon="numeric"
          title={t('settings.series.title')}
          detail={t('settings.rows.numberingHint')}
        />
        <Link
          to="Parties"
          icon="account-multiple-outline"
          title={t('parties.title')}
          detail={t('parties.hint')}
        />
        <Link to="Stores" icon="warehouse" title={t('stores.title')} detail={t('stores.hint')} />
      </Section>
      <Section inset title={t('settings.groups.records')}>
        <Link
          to="Backup"
          icon="content-save-outline"
          title={t('settings.rows.backup')}
          detail={backedUpAt ? t('backup.make.last', { at: backedUpAt }) : t('settings.rows.backupHint')}
        />
        <Link
          to="Restore"
          icon="backup-restore"
          title={t('settings.rows.restore')}
          detail={t('settings.rows.restoreHint')}
        />
        <Link
          to="CheckBooks"
          icon="shield-check-outline"
          title={t('settings.rows.check')}
          detail={t('settings.rows.checkHint')}
        />
      </Section>
      <Section inset title={t('settings.groups.items')}>
        <Link
          to="Import"
          icon="file-import-outline"
          title={t('settings.rows.import')}
          detail={t('settings.rows.importHint')}
        />
        <Link to="Categories" icon="shape-outline" title={t('settings.rows.categories')} />
        <Link to="Units" icon="scale" title={t('settings.rows.units')} />
        <Link to="ArchivedItems" icon="archive-outline" title={t('settings.rows.archived')} />
      </Section>
      <Section inset title={t('gate.group')}>
        <Link
          to="PairGuard"
          icon="cellphone-link"
          title={t('gate.pair.title')}
          detail={t('gate.pair.about')}
        />
        {pairedKeys.length > 0 && <Link to="TakeLog" icon="boom-gate-outline" title={t('gate.log.title')} />}
      </Section>
      <Section inset title={t('settings.groups.display')}>
        <Link to="PrintSettings" icon="printer-outline" title={t('settings.rows.printing')} />
        <AppLanguageMenu asRow />
        <PrintLanguageMenu />
      </Section>
      <Section inset title={t('settings.groups.help')}>
        <Link to="PrinterHelp" icon="help-circle-outline" title={t('settings.rows.printerHelp')} />
        <Row
          icon="bug-outline"
          title={t('settings.rows.shareLog')}
          detail={t('settings.rows.shareLogHint')}
          onPress={() => void share.run()}
        />
        <Link to="About" icon="information-outline" title={t('settings.about.title')} />
      </Section>
    </Screen>
  );
}
