import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ReadingPath} from '@core/content/records';
import {AppText} from '@shared/components/AppText';
import {ProgressMeter} from '@shared/components/ProgressMeter';
import {useCompletedArticleIds} from '@shared/data/queries';
import {STRINGS} from '@shared/text/strings';

export function PathProgress({path}: {path: ReadingPath}): ReactElement {
  const completedIds = useCompletedArticleIds();
  const articleIds = path.stages.flatMap(stage => stage.articleIds);
  const completedCount = articleIds.filter(id =>
    completedIds.includes(id),
  ).length;
  const label = STRINGS.path.progress(completedCount, articleIds.length);
  return (
    <View>
      <ProgressMeter
        fraction={completedCount / articleIds.length}
        label={label}
      />
      <AppText variant="caption" color="textSecondary" aria-hidden>
        {label}
      </AppText>
    </View>
  );
}
