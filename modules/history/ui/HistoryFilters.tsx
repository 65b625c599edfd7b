import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { languageChoices } from '@/components/choices';
import { SegmentedSwitch } from '@/components/SegmentedSwitch';
import { space } from '@/config/theme';
import { SESSION_KINDS } from '@/schemas/tutor';

import { useFilterLanguages, type HistoryFilter } from '../data/sessionList';

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps) {
  const { t } = useTranslation('history');
  const kinds = SESSION_KINDS.map((kind) => ({ value: kind, label: t(`filters.kinds.${kind}`) }));
  const languages = languageChoices(useFilterLanguages());

  return (
    <View style={styles.filters}>
      <SegmentedSwitch
        label={t('filters.kind')}
        choices={[{ value: undefined, label: t('filters.allKinds') }, ...kinds]}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <View style={styles.edgeToEdge}>
        <ChipGroup
          scroll
          label={t('filters.language')}
          choices={[{ value: undefined, label: t('filters.allLanguages') }, ...languages]}
          value={filter.lang}
          onChange={(lang) => onChange({ ...filter, lang })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.md },
  edgeToEdge: { marginHorizontal: -space.gutter },
});
