import { useNavigation } from '@react-navigation/native';
import { getDefaultStart } from '../../domain/schedule/visit';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that opens the form for a new visit on `date`. */
export function useAddVisit(date: string): () => void {
  const navigation = useNavigation();
  const { clock } = useServices();
  return () =>
    navigation.navigate('VisitForm', {
      start: getDefaultStart(date, clock.getTime()),
    });
}
