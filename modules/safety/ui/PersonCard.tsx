import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { useNameOf } from '@/hooks/useNameOf';
import type { Person } from '@/schemas/accounts';

interface PersonCardProps extends Pick<ListRowProps, 'subtitle' | 'trailing' | 'onPress'> {
  person: Person;
}

export function PersonCard({ person, ...row }: PersonCardProps) {
  const name = useNameOf()(person);
  return (
    <Card style={styles.card}>
      <ListRow leading={<Avatar person={person} />} title={name} {...row} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
