import type {ReactElement, ReactNode} from 'react';
import {Text} from 'react-native';
import type {TextRange} from '@core/search/records';
import {AppText, type AppTextProps} from '@shared/components/AppText';
import {useColors} from '@shared/theme/ThemeProvider';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  matches: TextRange[];
}

export function HighlightedText({
  text,
  matches,
  ...props
}: HighlightedTextProps): ReactElement {
  const colors = useColors();
  const parts: ReactNode[] = [];
  let offset = 0;
  for (const {start, end} of matches) {
    parts.push(
      text.slice(offset, start),
      <Text
        key={start}
        testID="highlight"
        style={{color: colors.text, backgroundColor: colors.highlight}}>
        {text.slice(start, end)}
      </Text>,
    );
    offset = end;
  }
  return (
    <AppText {...props}>
      {parts}
      {text.slice(offset)}
    </AppText>
  );
}
