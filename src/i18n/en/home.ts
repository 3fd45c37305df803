import type { home as source } from '../ja/home';

export const home: typeof source = {
  tiles: {
    todayVisits: 'Today',
    visits: 'Visits',
    recorded: 'Recorded',
    drafts: 'Drafts',
  },
  empty: {
    today: 'No visits today',
    otherDate: 'No visits on this day',
    message: 'You can add an urgent visit here and record it at once.',
    offlineMessage: 'A visit that you add is sent when the signal returns.',
  },
  nextVisit: 'Next visit',
  awaitingRecord: 'Awaiting record',
  startRecord: 'Start record',
  continueRecord: 'Continue record',
  backToToday: 'Back to today',
  overdue: '{{visitCount}} unrecorded on {{date}}',
  otherDrafts: 'Other drafts',
  state: {
    needsAttention: 'Needs attention',
    waiting: 'Waiting',
    draft: 'Draft',
  },
  setup: {
    title: 'Getting started',
    progress: '{{doneCount}} of {{stepCount}} done',
    done: 'Done',
    agencyFlags: {
      title: 'Enter filed notifications (optional)',
      hint: 'Their additions are then suggested in billing',
      selected: '{{flagCount}} entered',
    },
    staff: {
      title: 'Invite your staff',
      hint: 'They get an invitation code by email',
    },
    patients: {
      title: 'Add a patient',
      hint: 'Only four fields are required',
    },
    templates: {
      title: 'Set up templates',
      hint: 'A starter set is ready to add',
    },
    visit: {
      title: 'Schedule the first visit',
      hint: "It appears on the staff member's Home",
    },
  },
};
