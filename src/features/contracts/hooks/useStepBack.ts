import { usePreventRemove } from '@react-navigation/native';
import { useScreens } from '../../../routes';

/** While `enabled`, the header's arrow and Android's Back call `onStepBack` and stay on the screen. Other navigation proceeds. */
export function useStepBack(enabled: boolean, onStepBack: () => void) {
  const screens = useScreens();
  usePreventRemove(enabled, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      onStepBack();
    } else {
      screens.dispatch(action);
    }
  });
}
