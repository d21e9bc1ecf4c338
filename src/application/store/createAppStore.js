import { createStore } from 'zustand/vanilla';
import { DEFAULT_STORED_STATE } from '../../domain/storedSlices';
import { createAppRuleActions } from './appRules';
import { createAutomationActions } from './automation';
import { createContactRuleActions } from './contactRules';
import { createCustomPatternActions } from './customPatterns';
import { createHistoryActions } from './history';
import { createMuteActions } from './mute';
import { createOnboardingActions } from './onboarding';
import { createPreferenceActions } from './preferences';
import { createRecoveryNoticeActions } from './recoveryNotice';
import { createUploadedSoundActions } from './uploadedSounds';
import { DEFAULT_VOLATILE_STATE } from './volatileState';

export function createAppStore(adapters) {
  return createStore((set, get) => ({
    ...DEFAULT_STORED_STATE,
    ...DEFAULT_VOLATILE_STATE,
    ...createAppRuleActions(set),
    ...createAutomationActions(set, adapters),
    ...createContactRuleActions(set),
    ...createCustomPatternActions(set, adapters),
    ...createHistoryActions(set, adapters),
    ...createMuteActions(set, get, adapters),
    ...createOnboardingActions(set),
    ...createPreferenceActions(set),
    ...createRecoveryNoticeActions(set),
    ...createUploadedSoundActions(set),
  }));
}
