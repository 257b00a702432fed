import {
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import { useContext, useState } from 'react';
import { Sheet, type SheetProps } from './Sheet';

/** The body of a route with `sheetScreenOptions`. Dismissing it goes back. */
export function SheetScreen(
  props: Pick<SheetProps, 'title' | 'footer' | 'children'>,
) {
  const navigation = useNavigation();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Sheet
      {...props}
      isInline
      isVisible={isVisible}
      // The sheet receives Android's back button even while another route covers it.
      // The root passes it to the focused navigator, which may be nested.
      onClose={() =>
        navigation.isFocused() ? setIsVisible(false) : rootNavigation?.goBack()
      }
      onHidden={() => navigation.goBack()}
    />
  );
}
