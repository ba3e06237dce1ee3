import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { usePalette } from '../theme';
import { Button, IconButton } from './Button';
import { Failure } from './Notice';
import { FontScaleLimit, Text } from './Text';

const EDGE_MARGIN = 12;

const styles = StyleSheet.create({
  modal: { margin: 0 },
  centred: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  bottom: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

interface DialogProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /** Runs once it has left the screen. On iOS, only then can a picker or another dialog open. */
  onHidden?(): void;
  /** Rises from the bottom edge instead of standing in the middle. */
  sheet?: boolean;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Dialog({
  visible,
  title,
  onClose,
  onHidden,
  sheet,
  footer,
  scrollRef,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const { scrim } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  // The backdrop's default size is the window's, which on Android can exclude the system bars.
  const frame = useSafeAreaFrame();
  const insetStyle = sheet
    ? { marginTop: top + EDGE_MARGIN, paddingBottom: bottom }
    : { marginTop: top + EDGE_MARGIN, marginBottom: bottom + EDGE_MARGIN };
  // At onModalHide, iOS has only been told to dismiss it, and would drop whatever is presented next.
  const hiddenEvent = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';
  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...{ [hiddenEvent]: () => onHidden?.() }}
      animationIn={sheet ? 'slideInUp' : 'fadeIn'}
      animationOut={sheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={200}
      animationOutTiming={150}
      backdropTransitionOutTiming={1}
      backdropColor={scrim}
      backdropOpacity={0.6}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={sheet ? styles.bottom : styles.centred}
      >
        <View
          className={`shrink bg-card ${sheet ? 'rounded-t-3xl' : 'mx-6 rounded-3xl border border-border'}`}
          style={insetStyle}
        >
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`gap-3 px-6 pt-6 ${footer ? 'pb-1' : 'pb-6'}`}
          >
            <View className="flex-row items-center">
              <Text
                role="heading"
                variant="sheetTitle"
                maxFontSizeMultiplier={1.5}
                className="flex-1"
              >
                {title}
              </Text>
              {sheet && (
                <IconButton
                  icon="X"
                  label={t('common.close')}
                  onPress={onClose}
                  className="-my-2 -mr-3"
                />
              )}
            </View>
            <FontScaleLimit region="content">{children}</FontScaleLimit>
          </ScrollView>
          {footer ? (
            <View className="gap-2 px-6 pb-5 pt-3">
              <FontScaleLimit region="bar">{footer}</FontScaleLimit>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Pick<
  DialogProps,
  'visible' | 'title' | 'onClose'
> {
  body: string;
  /** Says what the button does, never just "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The dialog waits for it, and stays open with the reason if it fails. */
  onConfirm?(): unknown;
  /** Runs after success, once the dialog has gone. The place to leave the screen. */
  onDone?(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  body,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onDone,
  children,
  ...dialog
}: ConfirmProps) {
  const { t } = useTranslation();
  // On a slow phone the dialog can be gone before the mutation's success has rendered.
  const succeeded = useRef(false);
  const action = useMutation({
    mutationFn: async () => onConfirm?.(),
    onSuccess() {
      succeeded.current = true;
      dialog.onClose();
    },
  });
  function afterHiding() {
    if (succeeded.current) {
      succeeded.current = false;
      onDone?.();
    }
    action.reset();
  }
  return (
    <Dialog
      {...dialog}
      onClose={() => action.isPending || dialog.onClose()}
      onHidden={afterHiding}
    >
      <Text color="subtle">{body}</Text>
      {children}
      <Failure error={action.error} />
      <View className="mt-2 gap-2">
        <Button
          variant={destructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          busy={action.isPending || action.isSuccess}
          onPress={action.mutate}
        />
        <Button
          variant="outline"
          label={cancelLabel ?? t('common.cancel')}
          disabled={action.isPending}
          onPress={dialog.onClose}
        />
      </View>
    </Dialog>
  );
}
