import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitStatus } from '../../api/schema.generated';
import { Badge } from '../../components/Badge';
import type { IconSource } from '../../components/Icon';
import type { Tone } from '../../theme';

const APPEARANCES: Record<VisitStatus, { tone: Tone; icon?: IconSource }> = {
  planned: { tone: 'neutral' },
  inProgress: { tone: 'warning', icon: Pencil },
  recorded: { tone: 'success', icon: Check },
  cancelled: { tone: 'neutral', icon: Ban },
};

export function VisitStatusBadge({
  status,
}: {
  status: VisitStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge label={t(`common.visitStatus.${status}`)} {...APPEARANCES[status]} />
  );
}
