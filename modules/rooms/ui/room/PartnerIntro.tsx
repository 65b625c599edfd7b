import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/config/theme';
import { useInterestLabel } from '@/hooks/useInterestLabel';
import type { RoomMember } from '@/schemas/rooms';

import type { Presence } from '../../logic/visit';
import { Face, useActivity } from './Face';

interface PartnerIntroProps {
  presence: Presence;
  partner: RoomMember;
  onPress: () => void;
}

export function PartnerIntro({ presence, partner, onPress }: PartnerIntroProps) {
  const { t } = useTranslation('rooms');
  const interestLabel = useInterestLabel();
  const activity = useActivity(presence, partner);
  const saysNothing = presence.room.mode === 'text' && activity === 'listening';

  return (
    <View style={styles.intro}>
      <Touchable onPress={onPress} style={styles.person}>
        <Face person={partner.person} activity={activity} size={64} />
        <View style={styles.words}>
          <Text variant="subheading" tone="heading">
            {partner.person.displayName}
          </Text>
          <View style={styles.line}>
            {partner.level && <Tag tone="brand" label={partner.level} />}
            {!saysNothing && (
              <Text variant="small" tone="quiet">
                {t(`members.states.${activity}`)}
              </Text>
            )}
          </View>
        </View>
        <Icon name="ellipsis-horizontal" tone="quiet" />
      </Touchable>
      {partner.sharedInterests.length > 0 && (
        <View style={styles.line}>
          <Text variant="small" tone="quiet">
            {t('members.sharedInterests')}
          </Text>
          {partner.sharedInterests.map((interest) => (
            <Tag key={interest} tone="info" label={interestLabel(interest)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
