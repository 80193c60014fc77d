import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import type {Asset} from '@core/content/records';
import {AppText} from '@shared/components/AppText';
import {Icon} from '@shared/components/Icon';
import {layoutStyles} from '@shared/components/layoutStyles';
import {useBundledText} from '@shared/data/queries';
import {STRINGS} from '@shared/text/strings';
import {applyFigurePalette} from '@shared/theme/figurePalette';
import {RADIUS, SPACING} from '@shared/theme/metrics';
import {useColors, useScheme} from '@shared/theme/ThemeProvider';

/** Fills its parent, which gives it the asset's proportions. */
export function AssetImage({asset}: {asset: Asset}): ReactElement | null {
  const scheme = useScheme();
  const backgroundColor = useColors().page;
  const svg = useBundledText(asset.path);
  if (svg === undefined) {
    return null;
  }
  const placeholder = (
    <View style={[styles.placeholder, {backgroundColor}]}>
      <Icon name="image" size={24} color="textSecondary" />
      <AppText
        variant="secondary"
        color="textSecondary"
        style={layoutStyles.centeredText}>
        {STRINGS.article.missingFigure}
      </AppText>
    </View>
  );
  return svg === null ? (
    placeholder
  ) : (
    <SvgXml
      xml={applyFigurePalette(svg, scheme)}
      width="100%"
      height="100%"
      fallback={placeholder}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.group,
  },
});
