import type {ChildNode} from 'domhandler';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '@shared/components/layoutStyles';
import {Touchable} from '@shared/components/Touchable';
import {useStackNavigation} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';
import {useArticleContext} from '../hooks/useArticleContext';
import {AssetImage} from './AssetImage';
import {RichText} from './RichText';

interface FigureProps {
  assetId: string;
  caption: ChildNode[];
}

/** Beyond this, a figure's labels would be larger than the text around it. */
const MAX_SCALE = 1.25;

export function Figure({assetId, caption}: FigureProps): ReactElement {
  const navigation = useStackNavigation();
  const asset = useArticleContext().assets[assetId];
  return (
    <View testID="figure" style={styles.figure}>
      <Touchable
        aria-label={STRINGS.article.enlargeFigure(asset.caption)}
        style={styles.target}
        onPress={() =>
          navigation.navigate('ImageViewer', {
            articleId: asset.articleId,
            assetId,
          })
        }>
        <View style={[styles.fullWidth, {maxWidth: asset.width * MAX_SCALE}]}>
          <View
            aria-hidden
            style={[
              styles.fullWidth,
              {aspectRatio: asset.width / asset.height},
            ]}>
            <AssetImage asset={asset} />
          </View>
        </View>
      </Touchable>
      <RichText
        nodes={caption}
        variant="caption"
        style={layoutStyles.centeredText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {gap: SPACING.md, marginVertical: SPACING.sm},
  target: {alignItems: 'center', justifyContent: 'center'},
  fullWidth: {width: '100%', pointerEvents: 'none'},
});
