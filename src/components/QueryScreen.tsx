import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { QueryPlaceholder } from './QueryState';
import { Screen, ScreenBody } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Stands in for a whole screen while its query has no data. */
export function QueryScreen({
  title,
  query,
}: { title: string } & ComponentProps<typeof QueryPlaceholder>): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ScreenBody>
        <QueryPlaceholder query={query} />
      </ScreenBody>
    </Screen>
  );
}
