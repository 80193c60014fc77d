import type {ReactElement} from 'react';
import {View} from 'react-native';
import {LANGUAGES, selectByLanguage} from '@core/content/languages';
import type {ImplementationSummary} from '@core/content/records';
import {layoutStyles} from '@shared/components/layoutStyles';
import {PillButton} from '@shared/components/PillButton';
import {PillChip} from '@shared/components/PillChip';
import {SectionHeading} from '@shared/components/SectionHeading';
import {useSettings, useUpdateSettings} from '@shared/data/SettingsProvider';
import {useStackNavigation} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';

interface ImplementationListProps {
  implementations: ImplementationSummary[];
}

export function ImplementationList({
  implementations,
}: ImplementationListProps): ReactElement | null {
  const navigation = useStackNavigation();
  const updateSettings = useUpdateSettings();
  const preferred = selectByLanguage(
    implementations,
    useSettings().preferredLanguage,
  );
  if (!preferred) {
    return null;
  }

  function chooseImplementation({
    articleId,
    language,
  }: ImplementationSummary): void {
    updateSettings({preferredLanguage: language});
    navigation.navigate('Code', {articleId, language});
  }

  return (
    <>
      <SectionHeading>{STRINGS.article.implementations}</SectionHeading>
      <PillButton
        icon="code"
        label={STRINGS.article.openCode(LANGUAGES[preferred.language].name)}
        onPress={() =>
          navigation.navigate('Code', {articleId: preferred.articleId})
        }
      />
      <View style={layoutStyles.wrappingRow}>
        {implementations.map(implementation => (
          <PillChip
            key={implementation.id}
            label={`${LANGUAGES[implementation.language].name} · ${STRINGS.common.lineCount(implementation.lineCount)}`}
            onPress={() => chooseImplementation(implementation)}
          />
        ))}
      </View>
    </>
  );
}
