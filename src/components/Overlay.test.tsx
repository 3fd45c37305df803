import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CoverContext, Overlay } from './Overlay';

/** Presses Android's back button on an overlay, and returns its `onClose`. */
async function pressBackButton(cover: ReactNode) {
  const onClose = jest.fn();
  await render(
    <CoverContext value={cover}>
      <Overlay label="sheet" onClose={onClose}>
        <View />
      </Overlay>
    </CoverContext>,
  );
  await fireEvent(screen.root!, 'requestClose');
  return onClose;
}

test('the back button closes an overlay', async () => {
  expect(await pressBackButton(null)).toHaveBeenCalled();
});

test('the back button does not close an overlay below the lock screen', async () => {
  expect(await pressBackButton(<View />)).not.toHaveBeenCalled();
});
