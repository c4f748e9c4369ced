import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { BackupExportScreen } from '../screens/backup/BackupExportScreen';
import { BackupImportScreen } from '../screens/backup/BackupImportScreen';
import { BillDetailScreen } from '../screens/bills/BillDetailScreen';
import { BillEditorScreen } from '../screens/bills/BillEditorScreen';
import { BillListScreen } from '../screens/bills/BillListScreen';
import { DocumentViewerScreen } from '../screens/documents/DocumentViewerScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { TaskListScreen } from '../screens/home/TaskListScreen';
import { NoticeDetailScreen } from '../screens/notices/NoticeDetailScreen';
import { NoticeEditorScreen } from '../screens/notices/NoticeEditorScreen';
import { NoticeListScreen } from '../screens/notices/NoticeListScreen';
import { FirstProfileScreen } from '../screens/onboarding/FirstProfileScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { ProfileEditorScreen } from '../screens/profiles/ProfileEditorScreen';
import { ProfileListScreen } from '../screens/profiles/ProfileListScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncDevicesScreen } from '../screens/sync/SyncDevicesScreen';
import { SyncJoinScreen } from '../screens/sync/SyncJoinScreen';
import { SyncLogScreen } from '../screens/sync/SyncLogScreen';
import { SyncSetupScreen } from '../screens/sync/SyncSetupScreen';
import { YearOverviewScreen } from '../screens/year/YearOverviewScreen';
import { YearPlanEditorScreen } from '../screens/year/YearPlanEditorScreen';
import type { RouteParameters } from '../types/navigation';

interface Props {
  /** A change resets the stack to Welcome or Home. */
  isFirstRun: boolean;
}

const Stack = createNativeStackNavigator<RouteParameters>();

export function ScreenStack({ isFirstRun }: Props) {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
      }}
    >
      {isFirstRun ? (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="FirstProfile" component={FirstProfileScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="TaskList" component={TaskListScreen} />
          <Stack.Screen name="BillList" component={BillListScreen} />
          <Stack.Screen name="BillDetail" component={BillDetailScreen} />
          <Stack.Screen name="NoticeList" component={NoticeListScreen} />
          <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
          <Stack.Screen name="ProfileList" component={ProfileListScreen} />
          <Stack.Screen name="YearOverview" component={YearOverviewScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="BackupExport" component={BackupExportScreen} />
          <Stack.Screen name="SyncSetup" component={SyncSetupScreen} />
          <Stack.Screen name="SyncDevices" component={SyncDevicesScreen} />
          <Stack.Screen name="SyncLog" component={SyncLogScreen} />
          {/* Not native modals, which iOS would draw above the lock screen. */}
          <Stack.Group
            screenOptions={{
              animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
              animationDuration: 250,
            }}
          >
            <Stack.Screen name="BillEditor" component={BillEditorScreen} />
            <Stack.Screen name="NoticeEditor" component={NoticeEditorScreen} />
            <Stack.Screen
              name="ProfileEditor"
              component={ProfileEditorScreen}
            />
            <Stack.Screen
              name="YearPlanEditor"
              component={YearPlanEditorScreen}
            />
            <Stack.Screen
              name="DocumentViewer"
              component={DocumentViewerScreen}
            />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </Stack.Group>
      )}
      <Stack.Group navigationKey={String(isFirstRun)}>
        <Stack.Screen name="BackupImport" component={BackupImportScreen} />
        <Stack.Screen name="SyncJoin" component={SyncJoinScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
