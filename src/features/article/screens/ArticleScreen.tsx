import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {NoteButton} from '@features/notes/components/NoteButton';
import {BookmarkButton} from '@shared/components/BookmarkButton';
import {FontStepControl} from '@shared/components/FontStepControl';
import {IconButton} from '@shared/components/IconButton';
import {MissingContent} from '@shared/components/MissingContent';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {useArticle} from '@shared/data/queries';
import type {ScreenProps} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';
import {ArticleReader} from '../components/ArticleReader';

export function ArticleScreen({route}: ScreenProps<'Article'>): ReactElement {
  const {articleId, resumesReading = false, opensNote = false} = route.params;
  const colors = useColors();
  const article = useArticle(articleId);
  const [showsFontSteps, setShowsFontSteps] = useState(false);
  const actions = (
    <>
      <IconButton
        name="text-height"
        color={showsFontSteps ? 'primary' : 'text'}
        label={STRINGS.settings.fontSize}
        aria-expanded={showsFontSteps}
        onPress={() => setShowsFontSteps(!showsFontSteps)}
      />
      <NoteButton articleId={articleId} isInitiallyOpen={opensNote} />
      <BookmarkButton targetType="article" targetId={articleId} />
    </>
  );
  return (
    <ScreenFrame
      title={article?.title ?? ''}
      background="card"
      actions={article !== null && actions}>
      {showsFontSteps && (
        <View style={[styles.fontSteps, {backgroundColor: colors.page}]}>
          <FontStepControl />
        </View>
      )}
      {article === null && <MissingContent />}
      {article && (
        <ArticleReader
          key={article.id}
          article={article}
          resumesReading={resumesReading}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fontSteps: {paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg},
});
