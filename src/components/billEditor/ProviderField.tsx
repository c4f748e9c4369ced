import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { normalizeSearchText } from '../../domain/searchText';
import type { BillReading } from '../../hooks/useBillReading';
import type { Form } from '../../hooks/useForm';
import type { KnownProvider } from '../../services/billQueries';
import { useListKnownProvidersQuery } from '../../store/api/billEndpoints';
import { Chip } from '../common/Chip';
import { Column } from '../common/Flex';
import { TextField } from '../forms/TextField';
import { HistoryIcon } from '../icons';
import type { BillFormValues } from './billFormValues';

interface Props {
  form: Form<BillFormValues>;
  reading: BillReading;
}

const MAX_SUGGESTION_COUNT = 6;

/** The provider's name, with suggestions from earlier bills. */
export function ProviderField({ form, reading }: Props) {
  const { t } = useTranslation('billEditor');
  const { data: knownProviders } = useListKnownProvidersQuery();
  const typedText = form.values.provider;
  const suggestions = useMemo(
    () => findSuggestions(knownProviders ?? [], typedText),
    [knownProviders, typedText],
  );

  function applySuggestion({ provider, category, profileId }: KnownProvider) {
    form.setValue('provider', provider);
    if (!form.hasUserEdited('category')) {
      form.updateValues({ category });
    }
    if (!form.hasUserEdited('profileId') && !reading.getHint('profileId')) {
      form.updateValues({ profileId });
    }
  }

  return (
    <Column gap="xs">
      <TextField
        label={t('provider')}
        hint={reading.getHint('provider')}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.bindField('provider')}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion.provider}
              label={suggestion.provider}
              trailingIcon={HistoryIcon}
              isTruncated
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

function findSuggestions(
  knownProviders: readonly KnownProvider[],
  typedText: string,
): KnownProvider[] {
  if (knownProviders.some(({ provider }) => provider === typedText)) {
    return [];
  }
  const searchText = normalizeSearchText(typedText.trim());
  return knownProviders
    .filter(({ provider }) =>
      normalizeSearchText(provider).includes(searchText),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  chips: { gap: 6, paddingHorizontal: SPACING.lg },
});
