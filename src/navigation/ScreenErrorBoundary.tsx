import {useNavigation} from '@react-navigation/native';
import {useQueryErrorResetBoundary} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {PillButton} from '@shared/components/PillButton';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {StatusMessage} from '@shared/components/StatusMessage';
import {STRINGS} from '@shared/text/strings';

function ErrorScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const isTab = useNavigation().getState()?.type === 'tab';
  return (
    <ScreenFrame title={STRINGS.appName} kind={isTab ? 'tab' : 'pushed'}>
      <StatusMessage
        icon="triangle-exclamation"
        title={STRINGS.error.title}
        message={STRINGS.error.message}>
        <PillButton
          label={STRINGS.common.retry}
          onPress={() => resetErrorBoundary()}
        />
      </StatusMessage>
    </ScreenFrame>
  );
}

function ScreenErrorBoundary({children}: {children: ReactNode}): ReactElement {
  const {reset} = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary FallbackComponent={ErrorScreen} onReset={reset}>
      {children}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`: an error takes down only its own screen. */
export function renderScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
