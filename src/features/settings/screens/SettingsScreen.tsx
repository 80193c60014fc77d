import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '@shared/components/AppText';
import {Card} from '@shared/components/Card';
import {
  SegmentedControl,
  createChoices,
} from '@shared/components/SegmentedControl';
import {FontStepControl} from '@shared/components/FontStepControl';
import {LanguageChips} from '@shared/components/LanguageChips';
import {layoutStyles} from '@shared/components/layoutStyles';
import {ListRow} from '@shared/components/ListRow';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {useToast} from '@shared/components/Toast';
import {useUserMutation} from '@shared/data/queries';
import {
  useArticleFontSize,
  useSettings,
  useUpdateSettings,
} from '@shared/data/SettingsProvider';
import type {ScreenProps} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {RADIUS} from '@shared/theme/metrics';

const THEME_CHOICES = createChoices(STRINGS.settings.themes);

function SettingGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card role="group" aria-label={title} style={styles.group}>
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const settings = useSettings();
  const fontSize = useArticleFontSize();
  const updateSettings = useUpdateSettings();
  const showToast = useToast();
  const clearSearches = useUserMutation(
    'recent-queries',
    store => store.clearRecentQueries(),
    {
      onSuccess: () => showToast({message: STRINGS.settings.searchesCleared}),
    },
  );
  return (
    <ScreenFrame title={STRINGS.settings.title}>
      <ScrollView contentContainerStyle={layoutStyles.page}>
        <SettingGroup title={STRINGS.settings.fontSize}>
          <FontStepControl />
          <AppText color="textSecondary" style={[styles.sample, {fontSize}]}>
            {STRINGS.settings.fontSample}
          </AppText>
        </SettingGroup>
        <SettingGroup title={STRINGS.settings.theme}>
          <SegmentedControl
            choices={THEME_CHOICES}
            value={settings.theme}
            onChange={theme => updateSettings({theme})}
          />
        </SettingGroup>
        <SettingGroup title={STRINGS.settings.language}>
          <LanguageChips
            noneLabel={STRINGS.settings.noLanguage}
            value={settings.preferredLanguage}
            onChange={preferredLanguage => updateSettings({preferredLanguage})}
          />
        </SettingGroup>
        <ListRow
          icon="broom"
          title={STRINGS.settings.clearSearches}
          onPress={() => clearSearches.mutate()}
        />
        <ListRow
          icon="circle-info"
          title={STRINGS.about.title}
          subtitle={STRINGS.about.summary}
          onPress={() => navigation.navigate('About')}
        />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  group: {borderRadius: RADIUS.group},
  sample: {lineHeight: 28},
});
