import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { imageSource } from './imageSource';
import { saveToken } from './keychain';

// The preset's stand-in for Image would hide what each platform does with a source.
const Image = jest.requireActual('react-native/Libraries/Image/Image').default;

test('the session’s token reaches the native image view', async () => {
  await saveToken('secret');
  render(<Image source={imageSource('/incidents/1/photos/2')} />);
  const { props } = screen.toJSON();
  expect(Platform.OS === 'android' ? props.headers : props.source[0].headers).toEqual({
    authorization: 'Bearer secret',
  });
});
