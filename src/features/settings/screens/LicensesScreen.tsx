import {useMemo, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import {LICENSES_FILE, type LicenseNotice} from '@core/content/bundleLayout';
import {AppText} from '@shared/components/AppText';
import {Disclosure} from '@shared/components/Disclosure';
import {layoutStyles} from '@shared/components/layoutStyles';
import {MissingContent} from '@shared/components/MissingContent';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {useBundledText} from '@shared/data/queries';
import {STRINGS} from '@shared/text/strings';

function renderNotice({item}: {item: LicenseNotice}): ReactElement {
  return (
    <Disclosure title={item.name} style={layoutStyles.listItem}>
      <AppText variant="secondary" color="textSecondary" selectable>
        {item.text}
      </AppText>
    </Disclosure>
  );
}

export function LicensesScreen(): ReactElement {
  const json = useBundledText(LICENSES_FILE);
  const notices = useMemo(
    (): LicenseNotice[] => JSON.parse(json ?? '[]'),
    [json],
  );
  return (
    <ScreenFrame title={STRINGS.about.licenses} background="card">
      {json === null ? (
        <MissingContent />
      ) : (
        <FlatList
          data={notices}
          renderItem={renderNotice}
          initialNumToRender={20}
          contentContainerStyle={layoutStyles.list}
        />
      )}
    </ScreenFrame>
  );
}
