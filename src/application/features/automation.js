import { filter, Subject } from 'rxjs';
import {
  ACTIONS,
  authorizeCommand,
  CommandRefusal,
} from '../../domain/automationCommand';
import { DEFAULT_PATTERN_ID } from '../../domain/patterns';
import { waitWithTimeout } from '../timeout';
import { createAutomationCommands } from './automationCommands';

const TEST_TIMEOUT_MS = 15000;

/** Authorizes and executes the broadcasts of automation apps. */
export function startAutomation(context) {
  const { adapters, store, dispatcher } = context;
  const commandsByAction = createAutomationCommands(context);
  const commandResults = new Subject();

  function executeCommand({ action, extras }) {
    authorizeCommand(store.getState(), extras.token);
    if (!commandsByAction.has(action)) {
      throw new CommandRefusal('unknownAction');
    }
    return commandsByAction.get(action)(extras);
  }

  async function handleCommand(command) {
    try {
      const alert = await executeCommand(command);
      commandResults.next({ action: command.action, alert });
      await alert?.playbackEnd;
    } catch (error) {
      if (!(error instanceof CommandRefusal)) {
        throw error;
      }
      store
        .getState()
        .recordAutomationRefusal({ action: command.action, cause: error.code });
      commandResults.next({ action: command.action, refusalCause: error.code });
    }
  }

  /** Sends a real broadcast. Resolves to `{ alert }`, `{ refusalCause }`, or null when none arrives. */
  async function sendTestCommand() {
    const playResults = commandResults.pipe(
      filter(({ action }) => action === ACTIONS.play),
    );
    const [result] = await Promise.all([
      waitWithTimeout(adapters.clock, playResults, TEST_TIMEOUT_MS),
      adapters.automationSender.sendBroadcast(ACTIONS.play, {
        token: store.getState().automation.token ?? '',
        pattern: DEFAULT_PATTERN_ID,
      }),
    ]);
    return result;
  }

  dispatcher.addEventHandler(['automationCommand'], handleCommand);

  return { sendTestCommand };
}
