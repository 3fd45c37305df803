import type { staff as source } from '../ja/staff';

export const staff: typeof source = {
  title: 'Staff',
  invite: 'Invite staff',
  editTitle: 'Edit staff member',
  status: { active: 'Active', invited: 'Invited', inactive: 'Deactivated' },
  sectionTitle: '{{status}} ({{value}})',
  aloneMessage: 'Invite the colleagues who make visits with you.',
  emailHint: 'The invitation code is sent to this address',
  emailChangeHint: 'Changing it sends a new code to the new address',
  role: 'Role',
  roleHint: 'Admins manage staff, patients and templates, and confirm billing',
  profession: 'Profession',
  professionHint: 'It decides which items can be billed',
  sendInvitation: 'Send invitation',
  invitationSent: 'Invitation sent',
  invitationPending:
    'They join once they create an account and enter the invitation code.',
  resendInvitation: 'Resend invitation',
  inactiveNotice: 'This staff member is deactivated and cannot use the app.',
  deactivate: {
    action: 'Deactivate account',
    title: 'Deactivate {{name}}?',
    message:
      'All their devices sign out and cannot send unsent records. Their records and visits remain; reassign the visits to a colleague.',
    confirm: 'Deactivate',
    done: 'Deactivated',
  },
  reactivate: {
    action: 'Reactivate account',
    title: 'Reactivate {{name}}?',
    message: 'They can sign in and see patient information again.',
    confirm: 'Reactivate',
    done: 'Reactivated',
  },
};
