import type { ReactElement } from 'react';
import { BrandMark } from '../../components/BrandMark';
import { Screen } from '../../components/Screen';

/** Shown while the session loads, and in place of patient data in the app switcher. */
export function SplashScreen(): ReactElement {
  return (
    <Screen>
      <BrandMark />
    </Screen>
  );
}
