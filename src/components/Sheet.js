import { useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { wantsLessMotion } from '../platform/motion';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { pageWidths, radius, space, themedStyles, useIsWide } from './theme';

const ANIMATION_MS = 200;

/**
 * Rises from the bottom on a phone, and is a dialog in a wide window. Android's Back and
 * Escape close it. iOS shows one at a time: open the next from `onClosed`, or nest it.
 * @param {{
 *   title: string, isOpen: boolean, onClose: () => void, onClosed?: () => void,
 *   footer?: React.ReactNode, children?: React.ReactNode,
 * }} props
 */
export function Sheet({ title, isOpen, onClose, onClosed, footer, children }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);
  if (!hasOpened) return null;

  const fades = isWide || wantsLessMotion();
  return (
    <Modal
      isVisible={isOpen}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      // On iOS the library says "hidden" while the system is still dismissing it.
      {...(Platform.OS === 'ios' ? { onDismiss: onClosed } : { onModalHide: onClosed })}
      animationIn={fades ? 'fadeIn' : 'slideInUp'}
      animationOut={fades ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      backdropOpacity={0.5}
      useNativeDriver={Platform.OS !== 'web'}
      deviceWidth={width}
      deviceHeight={Platform.OS === 'web' ? height : undefined}
      style={[styles.modal, isWide && styles.aboveEdge]}
    >
      {/* The library's own `avoidKeyboard` does nothing on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS !== 'web'}
        style={[
          styles.room,
          {
            paddingTop: insets.top + space.xxl,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
          isWide && styles.centered,
        ]}
      >
        <View style={[styles.sheet, { paddingBottom: insets.bottom }, isWide && styles.dialog]}>
          <Row style={styles.header}>
            <Text variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Column gap="s" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  modal: { margin: 0 },
  aboveEdge: { paddingBottom: space.xxl },
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: '100%',
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
    backgroundColor: colors.ground,
  },
  dialog: {
    width: pageWidths.form,
    borderRadius: radius.m,
    borderTopLeftRadius: radius.m,
    borderTopRightRadius: radius.m,
  },
  header: { padding: space.s, paddingLeft: space.l },
  title: { flex: 1 },
  content: { gap: space.l, padding: space.l, paddingTop: space.xs },
  footer: { padding: space.l, paddingTop: space.s },
}));
