import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import Pencil from 'lucide-react-native/icons/pencil';
import Siren from 'lucide-react-native/icons/siren';
import type { Visit, VisitStatus, VisitType } from '../../api/schema.generated';
import type { IconSource } from '../../components/Icon';
import type { Tone } from '../../theme';

interface Appearance {
  tone: Tone;
  icon?: IconSource;
}

export const STATUS_APPEARANCES: Record<VisitStatus, Appearance> = {
  planned: { tone: 'neutral' },
  inProgress: { tone: 'warning', icon: Pencil },
  recorded: { tone: 'success', icon: Check },
  cancelled: { tone: 'neutral', icon: Ban },
};

const TYPE_APPEARANCES: Record<VisitType, Appearance> = {
  regular: { tone: 'neutral' },
  emergency: { tone: 'danger', icon: Siren },
  rehab: { tone: 'info', icon: Footprints },
};

/** A planned visit is marked by its type, and any other by its status. */
export function getVisitAppearance(visit: Visit): Appearance {
  return visit.status === 'planned'
    ? TYPE_APPEARANCES[visit.visitType]
    : STATUS_APPEARANCES[visit.status];
}
