import type {ReactElement} from 'react';
import {selectByLanguage, type LanguageId} from '@core/content/languages';
import {BookmarkButton} from '@shared/components/BookmarkButton';
import {IconButton} from '@shared/components/IconButton';
import {MissingContent} from '@shared/components/MissingContent';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {useArticle, useContentQuery} from '@shared/data/queries';
import {useSettings, useUpdateSettings} from '@shared/data/SettingsProvider';
import type {ScreenProps} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {CodeListing} from '../components/CodeListing';
import {CodeToolbar} from '../components/CodeToolbar';
import {LanguageTabs} from '../components/LanguageTabs';
import {SamplePanel} from '../components/SamplePanel';

export function CodeScreen({
  route,
  navigation,
}: ScreenProps<'Code'>): ReactElement {
  const {articleId, language, lineNumber} = route.params;
  const {preferredLanguage} = useSettings();
  const updateSettings = useUpdateSettings();
  const article = useArticle(articleId);
  const implementations = useContentQuery(
    ['implementations', articleId],
    store => store.getImplementations(articleId),
  );
  const selected = selectByLanguage(
    implementations ?? [],
    language ?? preferredLanguage,
  );
  const isOpenedFromArticle = navigation
    .getState()
    .routes.some(({name}) => name === 'Article');

  function chooseLanguage(chosenLanguage: LanguageId): void {
    navigation.setParams({language: chosenLanguage, lineNumber: undefined});
    updateSettings({preferredLanguage: chosenLanguage});
  }

  const actions = selected && (
    <>
      {!isOpenedFromArticle && (
        <IconButton
          name="file-lines"
          isOutlined
          label={STRINGS.code.openArticle}
          onPress={() => navigation.push('Article', {articleId})}
        />
      )}
      <BookmarkButton targetType="implementation" targetId={selected.id} />
    </>
  );
  return (
    <ScreenFrame
      title={article?.title ?? ''}
      background="card"
      actions={actions}>
      {implementations?.length === 0 && <MissingContent />}
      {implementations && selected && (
        <>
          <LanguageTabs
            languages={implementations.map(item => item.language)}
            selected={selected.language}
            onSelect={chooseLanguage}
          />
          <CodeListing
            key={selected.id}
            implementation={selected}
            markedLineNumber={lineNumber}
          />
          {article?.sample && <SamplePanel sample={article.sample} />}
          <CodeToolbar code={selected.code} />
        </>
      )}
    </ScreenFrame>
  );
}
