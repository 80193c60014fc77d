import type {ReactElement} from 'react';
import {STRINGS} from '../text/strings';
import {StatusMessage} from './StatusMessage';

export function MissingContent(): ReactElement {
  return (
    <StatusMessage
      icon="circle-question"
      title={STRINGS.error.missingTitle}
      message={STRINGS.error.missingMessage}
    />
  );
}
