import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';

import type { Aids } from '../../data/useLineHelp';

interface LineTextProps {
  text: string;
  lang: LangCode;
  reading: Aids['reading'];
  variant?: 'body' | 'subheading';
}

/** A line, with each word under its reading while that is shown. */
export function LineText({ text, lang, reading, variant }: LineTextProps) {
  const { t } = useTranslation('tutor');
  if (reading.status !== 'shown') {
    return (
      <Text selectable variant={variant} lang={lang}>
        {text}
      </Text>
    );
  }

  const { pieces, romaji } = reading.content;
  return (
    <View accessible role="img" aria-label={t('help.reading.of', { text })} style={styles.line}>
      {pieces.map((piece, index) => (
        <View key={index} style={styles.piece}>
          {piece.reading !== null && (
            <Text
              variant="caption"
              tone="brand"
              lang={lang === 'ja' ? lang : 'en'}
              style={styles.reading}
            >
              {piece.reading}
            </Text>
          )}
          <Text variant={variant} lang={lang}>
            {piece.text}
          </Text>
        </View>
      ))}
      {romaji !== null && (
        <Text variant="small" tone="brand" lang="en" style={styles.romaji}>
          {romaji}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: space.xs },
  piece: { alignItems: 'center', maxWidth: '100%' },
  reading: { paddingHorizontal: space.xs / 2 },
  romaji: { width: '100%' },
});
