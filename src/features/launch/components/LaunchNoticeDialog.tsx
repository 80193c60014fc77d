import {useState, type ReactElement} from 'react';
import {StorageFullError} from '@core/install/errors';
import type {LaunchNotice} from '@core/install/openLibrary';
import {MessageDialog} from '@shared/components/MessageDialog';
import {PillButton} from '@shared/components/PillButton';
import {STRINGS} from '@shared/text/strings';

function describeNotice(notice: LaunchNotice): {
  title: string;
  message: string;
} {
  const {launch} = STRINGS;
  if (notice.kind === 'recovered') {
    return {title: launch.recoveredTitle, message: launch.recovered};
  }
  const cause =
    notice.error instanceof StorageFullError
      ? `${launch.updateNeedsSpace(notice.error.requiredBytes)} `
      : '';
  return {
    title: launch.updateFailedTitle,
    message: cause + launch.updateFailed,
  };
}

export function LaunchNoticeDialog({
  notice,
}: {
  notice: LaunchNotice;
}): ReactElement | null {
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) {
    return null;
  }
  return (
    <MessageDialog
      {...describeNotice(notice)}
      onDismiss={() => setIsDismissed(true)}>
      <PillButton
        label={STRINGS.common.understood}
        onPress={() => setIsDismissed(true)}
      />
    </MessageDialog>
  );
}
