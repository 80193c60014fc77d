import {
  createContext,
  useContext,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {STRINGS} from '../text/strings';
import {RADIUS, TAB_BAR_HEIGHT, TOUCH_TARGET} from '../theme/metrics';

interface Toast {
  message: string;
  onUndo?: () => void;
}

interface ToastState {
  toast: Toast | null;
  /** Changes with each toast, which restarts the snackbar's timer. */
  key: number;
}

const DURATION_MS = 3000;
const UNDO_DURATION_MS = 7000;

const ToastContext = createContext<(toast: Toast) => void>(() => {});

function replaceToast({key}: ToastState, toast: Toast | null): ToastState {
  return {toast, key: key + 1};
}

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [{toast, key}, setToast] = useReducer(replaceToast, {
    toast: null,
    key: 0,
  });
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Snackbar
          key={key}
          visible
          duration={toast.onUndo ? UNDO_DURATION_MS : DURATION_MS}
          action={
            toast.onUndo && {
              label: STRINGS.common.undo,
              onPress: toast.onUndo,
              contentStyle: styles.action,
            }
          }
          onDismiss={() => setToast(null)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}>
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

const styles = StyleSheet.create({
  wrapper: {bottom: TAB_BAR_HEIGHT, maxWidth: 480, alignSelf: 'center'},
  snackbar: {borderRadius: RADIUS.group},
  action: {minHeight: TOUCH_TARGET},
});
