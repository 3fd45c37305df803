import type { sync as source } from '../ja/sync';

export const sync: typeof source = {
  badge: {
    saved: 'All saved',
    waiting: '{{value}} waiting',
    offline: 'Offline',
  },
  outbox: {
    title: 'Waiting to send',
    emptyTitle: 'Nothing is waiting',
    emptyOnline: 'All submitted records have arrived',
    emptyOffline: 'You can keep recording offline',
    entry: '{{patientName}}: {{content}}',
    visit: 'visit',
    record: 'record',
    photo: '1\u00A0photo',
    photos: '{{value}}\u00A0photos',
    waiting: 'Waiting',
    needsAttention: 'Check',
    sending: 'Sending',
    retryInSeconds: 'retry in {{value}}\u00A0s',
    retryInMinutes: 'retry in {{value}}\u00A0min',
    retryNow: 'Retry now',
  },
  failure: {
    unreachable: 'No connection',
    server: 'The server is not responding',
    conflict: 'Changed on another device',
    device: 'Could not read it from this phone',
    upload: 'A photo could not be sent',
  },
  attention: {
    kept: 'What you entered is still on this phone.',
    visitRequired:
      'This visit has a record. Correct the visit, and the record is sent after it.',
    openRecord: 'Open the record',
    openVisit: 'Open the visit',
    retryPhoto: 'Send again',
    discard: 'Discard without sending',
    discardTitle: 'Discard without sending?',
    discardRecord:
      'What you entered in this record on this phone will be deleted. This cannot be undone.',
    discardVisit:
      'What you entered for this visit on this phone will be deleted. This cannot be undone.',
    discardPhoto:
      'The unsent photo, or your change to it, will be deleted. This cannot be undone.',
    discardConfirm: 'Discard',
  },
  unreadable: {
    message:
      'Some drafts or unsent changes on this phone cannot be read. The app can start once they are erased.',
    erase: 'Erase unreadable items',
    confirmTitle: 'Erase the unreadable items?',
    confirmMessage:
      'This cannot be undone, so you will need to enter them again. Readable items and your colleagues’ data stay.',
    confirm: 'Erase and start',
  },
  signOut: {
    title: 'Sign out?',
    message: 'The patient data on this phone will be erased.',
    unsentMessage:
      'Some of your work has not been sent. Signing out erases it, and this cannot be undone.',
    waiting: 'Waiting to send: {{value}}',
    drafts: 'Drafts: {{value}}',
    confirm: 'Sign out',
    confirmErase: 'Erase and sign out',
  },
};
