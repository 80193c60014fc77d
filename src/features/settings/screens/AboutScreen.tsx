import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '@shared/components/AppText';
import {Card} from '@shared/components/Card';
import {layoutStyles} from '@shared/components/layoutStyles';
import {ListRow} from '@shared/components/ListRow';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {useContentQuery} from '@shared/data/queries';
import type {ScreenProps} from '@shared/routes';
import {formatNumber} from '@shared/text/formatCount';
import {STRINGS} from '@shared/text/strings';

interface FactRowProps {
  testID: string;
  label: string;
  value: string;
}

const COUNT_NAMES = Object.keys(
  STRINGS.about.counts,
) as (keyof typeof STRINGS.about.counts)[];
const SHORT_VERSION_LENGTH = 8;

function FactRow({testID, label, value}: FactRowProps): ReactElement {
  return (
    <View accessible style={layoutStyles.row}>
      <AppText color="textSecondary" style={layoutStyles.fill}>
        {label}
      </AppText>
      <AppText testID={testID} variant="strong">
        {value}
      </AppText>
    </View>
  );
}

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  const meta = useContentQuery(['meta'], store => store.getContentMeta());
  return (
    <ScreenFrame title={STRINGS.about.title}>
      {meta && (
        <ScrollView contentContainerStyle={layoutStyles.page}>
          <Card>
            {COUNT_NAMES.map(name => (
              <FactRow
                key={name}
                testID={name}
                label={STRINGS.about.counts[name]}
                value={formatNumber(meta[name])}
              />
            ))}
            <FactRow
              testID="version"
              label={STRINGS.about.version}
              value={meta.version.slice(0, SHORT_VERSION_LENGTH)}
            />
          </Card>
          <Card>
            <AppText>{STRINGS.about.authorship}</AppText>
            <AppText>{STRINGS.about.privacy}</AppText>
          </Card>
          <ListRow
            icon="scale-balanced"
            title={STRINGS.about.licenses}
            subtitle={STRINGS.about.licensesSummary}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
