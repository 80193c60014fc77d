import type {ReactElement} from 'react';
import type {IconName} from '@shared/components/Icon';
import {ListRow} from '@shared/components/ListRow';
import {SectionHeading} from '@shared/components/SectionHeading';
import {useContentQuery} from '@shared/data/queries';
import {useStackNavigation} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {PathProgress} from './PathProgress';

export function ReadingPathList(): ReactElement | null {
  const navigation = useStackNavigation();
  const paths = useContentQuery(['paths'], store => store.getReadingPaths());
  if (!paths?.length) {
    return null;
  }
  return (
    <>
      <SectionHeading>{STRINGS.home.paths}</SectionHeading>
      {paths.map(path => (
        <ListRow
          key={path.id}
          icon={path.icon as IconName}
          title={path.title}
          subtitle={path.summary}
          onPress={() => navigation.navigate('ReadingPath', {pathId: path.id})}>
          <PathProgress path={path} />
        </ListRow>
      ))}
    </>
  );
}
