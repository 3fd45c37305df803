import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CodeRequest } from '../queries/auth';

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: { email: string } | undefined;
  SignUp: { registersAgency: boolean };
  PasswordReset: { email: string };
  /** `request` holds the password for a resend, so this navigator's state is never persisted. */
  Verification: { request: CodeRequest; challengeId: string };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> =
  NativeStackScreenProps<AuthRoutes, Name>;

export type TabRoutes = {
  Home: undefined;
  Patients: undefined;
  Schedule: undefined;
  Templates: undefined;
  Settings: undefined;
};

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PatientDetail: { patientId: string };
  PatientForm: { patientId?: string };
  PastRecords: { patientId: string };
  RecordDetail: { patientId: string; recordId: string };
  RecordRevisions: { recordId: string };
  /** Without `recordId`, opens the signed-in staff member's own record of the visit, or starts one. */
  RecordEditor: { patientId: string; visitId: string; recordId?: string };
  /** With `visitId`, edits that visit; the other parameters prefill a new one. */
  VisitForm: {
    visitId?: string;
    patientId?: string;
    staffId?: string;
    start?: string;
  };
  TemplateForm: { templateId?: string };
  StaffList: undefined;
  StaffForm: { staffId?: string };
  AgencyForm: undefined;
  Devices: undefined;
  AuditLog: undefined;
  BillingReview: { month?: string };
};

export type MainScreenProps<Name extends keyof MainRoutes> =
  NativeStackScreenProps<MainRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainRoutes {}
  }
}
