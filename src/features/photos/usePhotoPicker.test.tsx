import { screen, waitFor } from '@testing-library/react-native';
import { Button } from '../../components/Button';
import type { PhotoPickerResult } from '../../services';
import { createTestServices, TEST_PHOTO } from '../../test/createTestServices';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { usePhotoPicker } from './usePhotoPicker';

function Picker({ onPicked }: { onPicked: () => void }) {
  const { openPhotoPicker, photoPickerOverlays } = usePhotoPicker(onPicked);
  return (
    <>
      <Button title="Open" onPress={openPhotoPicker} />
      {photoPickerOverlays}
    </>
  );
}

async function takePhoto(result: PhotoPickerResult) {
  const services = createTestServices();
  services.photoPicker.pickPhoto.mockResolvedValue(result);
  const onPicked = jest.fn();
  await renderWithProviders(<Picker onPicked={onPicked} />, { services });
  await pressButton('Open');
  await pressButton('Take a photo');
  return { services, onPicked };
}

test("passes on the camera's photo", async () => {
  const { services, onPicked } = await takePhoto({
    status: 'picked',
    photo: TEST_PHOTO,
  });

  await waitFor(() => expect(onPicked).toHaveBeenCalledWith(TEST_PHOTO));
  expect(services.photoPicker.pickPhoto.mock.calls).toEqual([['camera']]);
});

test('a denied camera prompts for Settings', async () => {
  const { services } = await takePhoto({ status: 'cameraDenied' });

  await pressButton('Open Settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

test.each([
  [
    { status: 'picked', photo: { ...TEST_PHOTO, sizeBytes: 11_000_000 } },
    /over 10 MB/,
  ],
  [{ status: 'cameraUnavailable' }, /has no camera/],
  [{ status: 'failed' }, /couldn’t be opened/],
] as const)('explains the result %j', async (result, expectedText) => {
  const { onPicked } = await takePhoto(result);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(onPicked).not.toHaveBeenCalled();
});
