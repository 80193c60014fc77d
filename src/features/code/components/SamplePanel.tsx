import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ProgramSample} from '@core/content/records';
import {AppText} from '@shared/components/AppText';
import {Disclosure} from '@shared/components/Disclosure';
import {HorizontalScroll} from '@shared/components/HorizontalScroll';
import {STRINGS} from '@shared/text/strings';
import {RADIUS, SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';

export function SamplePanel({sample}: {sample: ProgramSample}): ReactElement {
  const colors = useColors();
  const streams = [
    {label: STRINGS.code.sampleInput, text: sample.input},
    {label: STRINGS.code.sampleOutput, text: sample.output},
  ];
  return (
    <Disclosure
      title={STRINGS.code.sample}
      style={[styles.panel, {borderColor: colors.border}]}>
      <ScrollView>
        {streams.map(({label, text}) => (
          <View
            key={label}
            style={[styles.stream, {backgroundColor: colors.page}]}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <HorizontalScroll>
              <AppText variant="code" selectable>
                {text.trimEnd()}
              </AppText>
            </HorizontalScroll>
          </View>
        ))}
      </ScrollView>
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '40%',
    paddingHorizontal: SPACING.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  stream: {
    gap: SPACING.xs,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.group,
  },
});
