import { createNativeStackScreen } from '@react-navigation/native-stack';
import { modalScreenOptions } from '../../theme';
import { AddPhotoScreen } from './AddPhotoScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export const photosScreens = {
  AddPhoto: createNativeStackScreen({
    screen: AddPhotoScreen,
    options: modalScreenOptions,
  }),
  PhotoViewer: createNativeStackScreen({
    screen: PhotoViewerScreen,
    options: {
      ...modalScreenOptions,
      animation: 'fade',
      statusBarStyle: 'light',
    },
  }),
};
