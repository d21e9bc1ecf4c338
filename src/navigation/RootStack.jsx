import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from '../hooks/useRuntime';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AppRuleScreen } from '../screens/appRule/AppRuleScreen';
import { AutomationScreen } from '../screens/automation/AutomationScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { ChimeScreen } from '../screens/chime/ChimeScreen';
import { ContactRuleScreen } from '../screens/contacts/ContactRuleScreen';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { PatternsScreen } from '../screens/customize/PatternsScreen';
import { AccessStep } from '../screens/onboarding/AccessStep';
import { WatchQuestionStep } from '../screens/onboarding/WatchQuestionStep';
import { WatchSetupStep } from '../screens/onboarding/WatchSetupStep';
import { PatternEditorScreen } from '../screens/patternEditor/PatternEditorScreen';
import { AdvancedModeGate, PremiumGate } from '../screens/premium/FeatureGates';
import { PremiumScreen } from '../screens/premium/PremiumScreen';
import { SetupCheckScreen } from '../screens/setupCheck/SetupCheckScreen';
import { SoundsScreen } from '../screens/sounds/SoundsScreen';
import { SpeechScreen } from '../screens/speech/SpeechScreen';
import { WatchSetupScreen } from '../screens/watchSetup/WatchSetupScreen';
import { WidgetScreen } from '../screens/widget/WidgetScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

const renderPremiumGate = ({ children }) => (
  <PremiumGate>{children}</PremiumGate>
);
const renderAdvancedModeGate = ({ children }) => (
  <AdvancedModeGate>{children}</AdvancedModeGate>
);

function getStage({ onboarding, isAccessGranted }) {
  if (onboarding.isComplete) {
    return 'main';
  }
  return isAccessGranted ? 'watch' : 'access';
}

export function RootStack() {
  const stage = useStore(getStage);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'access' && (
        <Stack.Screen name="AccessStep" component={AccessStep} />
      )}
      {stage === 'watch' && (
        <>
          <Stack.Screen
            name="WatchQuestionStep"
            component={WatchQuestionStep}
          />
          <Stack.Screen name="WatchSetupStep" component={WatchSetupStep} />
        </>
      )}
      {stage === 'main' && (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="AppRule" component={AppRuleScreen} />
          <Stack.Screen name="Patterns" component={PatternsScreen} />
          <Stack.Screen name="Sounds" component={SoundsScreen} />
          <Stack.Screen name="SetupCheck" component={SetupCheckScreen} />
          <Stack.Screen name="WatchSetup" component={WatchSetupScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Group screenLayout={renderPremiumGate}>
            <Stack.Screen
              name="PatternEditor"
              component={PatternEditorScreen}
              getId={({ params }) => params?.patternId}
            />
            <Stack.Screen name="Chime" component={ChimeScreen} />
            <Stack.Screen name="Widget" component={WidgetScreen} />
            <Stack.Screen name="Automation" component={AutomationScreen} />
          </Stack.Group>
          <Stack.Group screenLayout={renderAdvancedModeGate}>
            <Stack.Screen name="Contacts" component={ContactsScreen} />
            <Stack.Screen name="ContactRule" component={ContactRuleScreen} />
            <Stack.Screen name="Speech" component={SpeechScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Screen
        name="Premium"
        // A new stage removes the screens below, so it closes this one too.
        navigationKey={stage}
        component={PremiumScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
    </Stack.Navigator>
  );
}
