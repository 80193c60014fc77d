import {useState, type ReactElement} from 'react';
import type {Example} from '@core/content/records';
import {IconButton} from '@shared/components/IconButton';
import {PillButton} from '@shared/components/PillButton';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {StatusMessage} from '@shared/components/StatusMessage';
import {useArticle, useBundledText} from '@shared/data/queries';
import {useServices} from '@shared/data/services';
import type {ScreenProps} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {useColors, useScheme} from '@shared/theme/ThemeProvider';

interface ExampleRunProps {
  example: Example;
  onReset: () => void;
}

function ExampleRun({example, onReset}: ExampleRunProps): ReactElement | null {
  const {ExampleFrame} = useServices().platform;
  const scheme = useScheme();
  const colors = useColors();
  const html = useBundledText(example.htmlPath);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed || html === null) {
    return (
      <StatusMessage
        icon="triangle-exclamation"
        title={STRINGS.example.failed}
        message={STRINGS.example.failedHint}>
        <PillButton
          icon="rotate-right"
          label={STRINGS.example.reset}
          onPress={onReset}
        />
      </StatusMessage>
    );
  }
  if (html === undefined) {
    return null;
  }
  return (
    <ExampleFrame
      html={html.replace('data-theme="light"', `data-theme="${scheme}"`)}
      title={example.title}
      backgroundColor={colors.page}
      onError={() => setHasFailed(true)}
    />
  );
}

export function ExampleScreen({route}: ScreenProps<'Example'>): ReactElement {
  const example = useArticle(route.params.articleId)?.example;
  const [runNumber, setRunNumber] = useState(0);
  const resetExample = (): void => setRunNumber(runNumber + 1);
  return (
    <ScreenFrame
      kind="overlay"
      title={example?.title ?? ''}
      actions={
        <IconButton
          name="rotate-right"
          label={STRINGS.example.reset}
          onPress={resetExample}
        />
      }>
      {example && (
        <ExampleRun key={runNumber} example={example} onReset={resetExample} />
      )}
    </ScreenFrame>
  );
}
