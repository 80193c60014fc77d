import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {STRINGS} from '../text/strings';
import {RADIUS, SPACING} from '../theme/metrics';
import {useColors} from '../theme/ThemeProvider';
import {AppText} from './AppText';
import {layoutStyles} from './layoutStyles';

interface MessageDialogProps {
  title: string;
  message: string;
  /** The dialog's buttons. */
  children: ReactNode;
  onDismiss: () => void;
}

// Built on Modal, because Paper's Dialog fixes its backdrop's label in English.
export function MessageDialog({
  title,
  message,
  children,
  onDismiss,
}: MessageDialogProps): ReactElement {
  const backgroundColor = useColors().card;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={STRINGS.common.close}
        style={styles.wrapper}
        contentContainerStyle={[styles.surface, {backgroundColor}]}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          <View style={[layoutStyles.wrappingRow, styles.buttons]}>
            {children}
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: {alignItems: 'center', padding: SPACING.xl},
  surface: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderRadius: RADIUS.dialog,
  },
  content: {padding: SPACING.xl, gap: SPACING.md},
  buttons: {justifyContent: 'flex-end', marginTop: SPACING.sm},
});
