import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { radius, shadows, space } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Button } from './Button';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const styles = useStyles();
  const { t } = useTranslation('common');

  return (
    <Overlay isOpen={props.isOpen} title={props.title} onClose={props.onCancel}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
        <Text variant="heading" headingLevel={2}>
          {props.title}
        </Text>
        <Text tone="quiet">{props.message}</Text>
        {props.error !== undefined && <Notice tone="danger" message={props.error} />}
        <View style={styles.actions}>
          <Button
            variant="tinted"
            tone="neutral"
            label={props.cancelLabel ?? t('cancel')}
            onPress={props.onCancel}
            style={styles.action}
          />
          <Button
            tone={props.destructive ? 'danger' : 'brand'}
            label={props.confirmLabel}
            busy={props.busy}
            onPress={props.onConfirm}
            style={styles.action}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dialog: {
    flexGrow: 0,
    maxHeight: '90%',
    marginHorizontal: space.gutter,
    borderRadius: radius.xxl,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: space.md, padding: space.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
}));
