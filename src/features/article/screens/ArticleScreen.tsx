import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {NoteButton} from '@features/notes/components/NoteButton';
import {BookmarkButton} from '@shared/components/BookmarkButton';
import {FontStepChips} from '@shared/components/FontStepChips';
import {IconButton} from '@shared/components/IconButton';
import {MissingContent} from '@shared/components/MissingContent';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {useArticle} from '@shared/data/queries';
import type {ScreenProps} from '@shared/navigation/routes';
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
          <FontStepChips />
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
  fontSteps: {alignItems: 'center', padding: SPACING.sm},
});
