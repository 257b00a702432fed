import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Sheet, type SheetProps } from './Sheet';

/** The body of a route with `sheetScreenOptions`. Dismissing it goes back. */
export function SheetScreen(
  props: Pick<SheetProps, 'title' | 'footer' | 'children'>,
) {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Sheet
      {...props}
      isInline
      isVisible={isVisible}
      // The sheet receives Android's back button even while another route covers it.
      onClose={() =>
        navigation.isFocused() ? setIsVisible(false) : navigation.goBack()
      }
      onHidden={() => navigation.goBack()}
    />
  );
}
