import {useRef, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import type {Asset} from '@core/content/records';
import {AppText} from '@shared/components/AppText';
import {IconButton} from '@shared/components/IconButton';
import {layoutStyles} from '@shared/components/layoutStyles';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {useArticle} from '@shared/data/queries';
import type {ScreenProps} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';
import {AssetImage} from '../components/AssetImage';

interface Size {
  width: number;
  height: number;
}

const MAX_ZOOM = 4;
const ZOOM_STEP = 1.6;
// A phone zooms the SVG's bitmap, so it is drawn larger and scaled down.
const OVERSAMPLING = 2;

function FittedImage({
  asset,
  stage,
}: {
  asset: Asset;
  stage: Size;
}): ReactElement {
  const {width, height} = fitContainer(asset.width / asset.height, {
    width: stage.width - SPACING.lg,
    height: stage.height - SPACING.lg,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={asset.caption}
      style={[styles.image, {width, height}]}>
      <View
        style={{
          width: width * OVERSAMPLING,
          height: height * OVERSAMPLING,
          transform: [{scale: 1 / OVERSAMPLING}],
        }}>
        <AssetImage asset={asset} />
      </View>
    </View>
  );
}

export function ImageViewerScreen({
  route,
}: ScreenProps<'ImageViewer'>): ReactElement {
  const asset = useArticle(route.params.articleId)?.assets[
    route.params.assetId
  ];
  const [stage, setStage] = useState<Size | null>(null);
  const zoomRef = useRef<ResumableZoomRefType>(null);

  function zoomBy(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  const actions = (
    <>
      <IconButton
        name="magnifying-glass-minus"
        label={STRINGS.figure.zoomOut}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        name="magnifying-glass-plus"
        label={STRINGS.figure.zoomIn}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
    </>
  );
  return (
    <ScreenFrame
      kind="overlay"
      background="card"
      title={STRINGS.figure.title}
      actions={actions}>
      <View
        style={styles.stage}
        onLayout={event => setStage(event.nativeEvent.layout)}>
        {asset && stage && (
          <ResumableZoom ref={zoomRef} maxScale={MAX_ZOOM} extendGestures>
            <FittedImage asset={asset} stage={stage} />
          </ResumableZoom>
        )}
      </View>
      <ScrollView tabIndex={0} style={styles.captionBox}>
        <AppText
          variant="secondary"
          color="textSecondary"
          style={[layoutStyles.centeredText, styles.caption]}>
          {asset?.caption}
        </AppText>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden'},
  image: {alignItems: 'center', justifyContent: 'center'},
  captionBox: {flexGrow: 0, maxHeight: '25%'},
  caption: {padding: SPACING.lg},
});
