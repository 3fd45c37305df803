import type { auth as source } from '../ja/auth';

export const auth: typeof source = {
  signOut: 'Sign out',
  welcome: {
    tagline: 'Home-visit records, with one finger.',
    privacyNote:
      'Only your station’s staff can see patient information. What is stored on this phone is erased when you sign out.',
    expired:
      'Please sign in again. Any unsent records and drafts resume with the same account.',
    signIn: 'Sign in',
    createAccount: 'Create an account',
    registerAgency: 'Managers: register a station',
  },
  field: {
    email: 'Email address',
    emailPlaceholder: 'e.g. sato@example.jp',
    invalidEmail: 'Enter an address such as sato@example.jp',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{minLength}} characters, not used anywhere else',
    passwordTooLong:
      'The password is too long. Use at most {{halfWidthLimit}} letters and digits, or {{fullWidthLimit}} Japanese characters',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    displayName: 'Name',
    displayNamePlaceholder: 'e.g. Misaki Sato',
    agencyName: 'Station name',
    agencyNamePlaceholder: 'e.g. Sakura Nursing',
  },
  sendCode: 'Email me a code',
  signIn: {
    title: 'Sign in',
    introduction:
      'To protect patient information, you sign in with your password and a code sent by email.',
    forgotPassword: 'Forgot your password?',
  },
  signUp: {
    accountTitle: 'Create an account',
    accountIntroduction:
      'Use the address that your invitation was sent to. You will enter the invitation code afterwards.',
    agencyTitle: 'Register a station',
    agencyIntroduction:
      'You become the station’s first admin, and can invite your staff afterwards.',
    agencyNotAllowed:
      'This address may not register a station. Ask whoever runs your server.',
  },
  passwordReset: {
    title: 'Reset password',
    introduction:
      'Once you enter the emailed code, your password changes and all your devices must sign in again.',
    done: 'Password changed. Please sign in',
  },
  verification: {
    title: 'Enter the code',
    heading: 'Check your email',
    instruction: 'Enter the {{length}}-digit code sent to',
    code: 'Verification code',
    incomplete: 'Enter all {{length}} digits',
    submit: 'Verify',
    resend: 'Send a new code',
    resent: 'A new code was sent',
    help: 'No email? Check your spam folder and the address. After a long wait or several wrong tries, send a new code.',
  },
  unknownAccount: {
    title: 'Ask your office to add you',
    message:
      'This account does not belong to a station yet. When an admin invites you, you get an invitation code by email.',
    code: 'Invitation code',
    codeHint:
      'It works for the account with the invited address. If it has expired or you mistyped it several times, ask your admin to resend it.',
    codeLength: 'Enter the code of {{length}} letters and digits',
    submit: 'Join the station',
  },
  deactivated: {
    title: 'Your account was deactivated',
    message:
      'It can no longer open patient information. If you did not expect this, contact your admin.',
    unsentWork:
      'Unsent records and drafts: {{value}}. They stay on this phone until you sign out.',
    signInAgain: 'Keep them and go to sign-in',
    confirmTitle: 'Erase your unsent work?',
    confirmMessage:
      'This cannot be undone. If you keep it, it is sent when your admin reactivates your account and you sign in.',
    confirm: 'Erase and sign out',
  },
  startupFailure: { title: 'The app could not start' },
  lock: {
    title: 'Locked',
    message:
      'The app locks after {{minutes}} minutes away, to protect patient information. What you were entering is still here.',
    prompt: 'Unlock Yubisaki',
    unlock: 'Unlock',
    signIn: 'Sign in again',
    unavailable:
      'This phone’s screen lock cannot unlock the app, so please sign in again. Set a passcode first, and next time you can unlock without a signal.',
    offline:
      'Signing in needs a connection. Try again when you have a signal. Your unsent records and drafts are still on this phone.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your drafts and unsent records are still on this phone.',
    restart: 'Restart the app',
  },
};
