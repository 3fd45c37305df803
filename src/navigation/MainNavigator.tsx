import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useProfile } from '../queries/session';
import { BillingReviewScreen } from '../screens/billing/BillingReviewScreen';
import { RecordEditorScreen } from '../screens/editor/RecordEditorScreen';
import { PatientDetailScreen } from '../screens/patients/PatientDetailScreen';
import { PatientFormScreen } from '../screens/patients/PatientFormScreen';
import { PastRecordsScreen } from '../screens/records/PastRecordsScreen';
import { RecordDetailScreen } from '../screens/records/RecordDetailScreen';
import { RecordRevisionsScreen } from '../screens/records/RecordRevisionsScreen';
import { VisitFormScreen } from '../screens/schedule/VisitFormScreen';
import { AgencyFormScreen } from '../screens/settings/AgencyFormScreen';
import { AuditLogScreen } from '../screens/settings/AuditLogScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { StaffFormScreen } from '../screens/staff/StaffFormScreen';
import { StaffListScreen } from '../screens/staff/StaffListScreen';
import { TemplateFormScreen } from '../screens/templates/TemplateFormScreen';
import type { MainRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<MainRoutes>();

/** The screens of a signed-in staff member. */
export function MainNavigator(): ReactElement {
  const { role } = useProfile();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
        <Stack.Screen name="PatientForm" component={PatientFormScreen} />
        <Stack.Screen name="PastRecords" component={PastRecordsScreen} />
        <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
        <Stack.Screen
          name="RecordRevisions"
          component={RecordRevisionsScreen}
        />
        <Stack.Screen name="RecordEditor" component={RecordEditorScreen} />
        <Stack.Screen name="VisitForm" component={VisitFormScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        {role === 'admin' && (
          <>
            <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
            <Stack.Screen name="StaffList" component={StaffListScreen} />
            <Stack.Screen name="StaffForm" component={StaffFormScreen} />
            <Stack.Screen name="AgencyForm" component={AgencyFormScreen} />
            <Stack.Screen name="AuditLog" component={AuditLogScreen} />
            <Stack.Screen
              name="BillingReview"
              component={BillingReviewScreen}
            />
          </>
        )}
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
