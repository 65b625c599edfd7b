import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SegmentedSwitch } from '@/components/SegmentedSwitch';
import { space } from '@/config/theme';
import { NotificationsRow } from '@/modules/friends';
import { APPEARANCES, setAppearance, useAppearance } from '@/state/appearance';

import { InterfaceLangRow } from './InterfaceLangRow';

export function PreferencesGroup() {
  const { t } = useTranslation('settings');
  return (
    <ListGroup title={t('groups.preferences')}>
      <NotificationsRow />
      <InterfaceLangRow />
      <AppearanceRow />
    </ListGroup>
  );
}

function AppearanceRow() {
  const { t } = useTranslation('settings');
  const { appearance } = useAppearance();
  const choices = APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }));

  return (
    <>
      <ListRow icon="contrast-outline" tone="info" title={t('appearance.title')} />
      <View style={styles.choices}>
        <SegmentedSwitch
          label={t('appearance.title')}
          choices={choices}
          value={appearance}
          onChange={setAppearance}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
