import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TextBox } from './TextBox';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', '発赤'],
  ['android', ''],
] as const)(
  'after typing on %s, the native defaultValue is %j',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await render(<TextBox multiline label="本文" defaultValue="" />);

    await fireEvent.changeText(screen.getByLabelText('本文'), '発赤');

    expect(screen.getByLabelText('本文')).toHaveProp('defaultValue', expected);
  },
);
