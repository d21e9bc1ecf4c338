import { createToken } from '../../domain/automationCommand';

export function createAutomationActions(set, { clock, idGenerator }) {
  const generateToken = () => createToken(idGenerator.createUuid());
  const updateAutomation = getChanges =>
    set(({ automation }) => ({
      automation: { ...automation, ...getChanges(automation) },
    }));

  return {
    setAutomationEnabled(enabled) {
      updateAutomation(({ token }) => ({
        enabled,
        token: token ?? generateToken(),
      }));
    },

    regenerateAutomationToken() {
      updateAutomation(() => ({ token: generateToken() }));
    },

    recordAutomationRefusal({ action, cause }) {
      updateAutomation(() => ({
        lastRefusal: { at: clock.getTime(), action, cause },
      }));
    },
  };
}
