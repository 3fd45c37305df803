import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactElement } from 'react';
import type { AuditAction } from '../../api/schema.generated';
import { Icon } from '../../components/Icon';

/** Reads far outnumber the rest, so changes and exports carry the color. */
const ICONS: Record<AuditAction, ComponentProps<typeof Icon>> = {
  signIn: { source: LogIn },
  signOut: { source: LogOut },
  list: { source: List, color: 'textDisabled' },
  read: { source: Eye, color: 'textDisabled' },
  create: { source: Plus, color: 'success' },
  update: { source: Pencil, color: 'info' },
  confirm: { source: Lock, color: 'info' },
  delete: { source: Trash, color: 'danger' },
  void: { source: Ban, color: 'danger' },
  export: { source: Download, color: 'warning' },
};

export function AuditActionIcon({
  action,
}: {
  action: AuditAction;
}): ReactElement {
  return <Icon {...ICONS[action]} />;
}
