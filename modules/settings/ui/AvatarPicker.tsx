import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { useProfile } from '@/hooks/useProfile';
import { AVATAR_MAX_BYTES } from '@/schemas/accounts';

import { useAvatar } from '../data/useAvatar';

const SIZE_LIMIT = { megabytes: AVATAR_MAX_BYTES / 2 ** 20 };

export function AvatarPicker() {
  const { t } = useTranslation('settings');
  const profile = useProfile();
  const { choose, remove, isSaving, saveError, pickProblem } = useAvatar();
  const hasPhoto = profile.avatarUrl !== null;

  return (
    <>
      <View style={styles.picker}>
        <Avatar person={profile} size={112} />
        <View style={styles.actions}>
          <Button
            compact
            variant="outline"
            icon="image-outline"
            label={hasPhoto ? t('photo.change') : t('photo.choose')}
            busy={isSaving}
            onPress={choose}
          />
          {hasPhoto && (
            <Button
              compact
              variant="plain"
              tone="danger"
              label={t('photo.remove')}
              disabled={isSaving}
              onPress={remove}
            />
          )}
        </View>
        <Text centered variant="caption" tone="quiet">
          {t('photo.hint', SIZE_LIMIT)}
        </Text>
      </View>
      {pickProblem && <Notice tone="danger" message={t(`photo.${pickProblem}`, SIZE_LIMIT)} />}
      <ErrorNotice error={saveError} />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', gap: space.md, paddingTop: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
