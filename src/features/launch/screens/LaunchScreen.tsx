import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {NewerDatabaseError, StorageFullError} from '@core/install/errors';
import type {IconName} from '@shared/components/Icon';
import {PillButton} from '@shared/components/PillButton';
import {ProgressMeter} from '@shared/components/ProgressMeter';
import {StatusMessage} from '@shared/components/StatusMessage';
import {STRINGS} from '@shared/text/strings';
import {useColors} from '@shared/theme/ThemeProvider';
import type {PendingLaunch} from '../hooks/useLaunch';

interface LaunchScreenProps {
  launch: PendingLaunch;
  onRetry: () => void;
}

function describeFailure(error: unknown): {
  icon: IconName;
  title: string;
  message: string;
} {
  if (error instanceof StorageFullError) {
    return {
      icon: 'hard-drive',
      title: STRINGS.launch.storageFullTitle,
      message: STRINGS.launch.storageFull(error.requiredBytes),
    };
  }
  if (error instanceof NewerDatabaseError) {
    return {
      icon: 'circle-up',
      title: STRINGS.launch.newerTitle,
      message: STRINGS.launch.newer,
    };
  }
  return {
    icon: 'triangle-exclamation',
    title: STRINGS.launch.failedTitle,
    message: STRINGS.launch.failed,
  };
}

export function LaunchScreen({
  launch,
  onRetry,
}: LaunchScreenProps): ReactElement {
  const backgroundColor = useColors().page;
  return (
    <ScrollView
      style={{backgroundColor}}
      contentContainerStyle={styles.content}>
      {launch.status === 'copying' && (
        <StatusMessage
          icon="book-open"
          title={STRINGS.appName}
          message={STRINGS.launch.preparing}>
          <View style={styles.progress}>
            <ProgressMeter
              fraction={launch.fraction}
              label={STRINGS.launch.preparing}
            />
          </View>
        </StatusMessage>
      )}
      {launch.status === 'failed' && (
        <StatusMessage {...describeFailure(launch.error)}>
          <PillButton
            label={STRINGS.common.retry}
            icon="rotate-right"
            onPress={onRetry}
          />
        </StatusMessage>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  progress: {width: 220},
});
