import {Fragment, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {AppText} from '@shared/components/AppText';
import {Card} from '@shared/components/Card';
import {layoutStyles} from '@shared/components/layoutStyles';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {SectionHeading} from '@shared/components/SectionHeading';
import {useContentQuery} from '@shared/data/queries';
import type {ScreenProps} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {PathProgress} from '../components/PathProgress';
import {StageCard} from '../components/StageCard';

export function ReadingPathScreen({
  route,
}: ScreenProps<'ReadingPath'>): ReactElement {
  const paths = useContentQuery(['paths'], store => store.getReadingPaths());
  const path = paths?.find(({id}) => id === route.params.pathId);
  return (
    <ScreenFrame title={path?.title ?? ''}>
      {path && (
        <ScrollView contentContainerStyle={layoutStyles.page}>
          <Card>
            <AppText>{path.summary}</AppText>
            <PathProgress path={path} />
          </Card>
          {path.stages.map((stage, index) => (
            <Fragment key={stage.title}>
              <SectionHeading>
                {STRINGS.path.stage(index + 1, stage.title)}
              </SectionHeading>
              <AppText variant="secondary" color="textSecondary">
                {stage.description}
              </AppText>
              <StageCard articleIds={stage.articleIds} />
            </Fragment>
          ))}
          <AppText
            variant="secondary"
            color="textSecondary"
            style={layoutStyles.centeredText}>
            {STRINGS.path.disclaimer}
          </AppText>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
