// A step is a function of `{ app, page, simulator, t }`. A `label` is a
// translation key, or literal text for names that are the same in every language.

function pressControl(role, label) {
  return ({ app, t }) =>
    app
      .getByRole(role, { name: t(label) })
      .first()
      .click();
}

const pressButton = label => pressControl('button', label);

const openTab = label => pressControl('tab', label);

function enterText(label, text) {
  return ({ app, t }) =>
    app.getByRole('textbox', { name: t(label) }).fill(text);
}

function scrollToText(label) {
  return ({ app, t }) =>
    app
      .getByText(t(label))
      .filter({ visible: true })
      .last()
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

/** Calls a method of the simulator driver. */
function runSimulator(methodName, ...args) {
  return ({ simulator }) => simulator[methodName](...args);
}

const answerDialog = buttonName => runSimulator('answerDialog', buttonName);

module.exports = {
  answerDialog,
  enterText,
  openTab,
  pressButton,
  pressControl,
  runSimulator,
  scrollToText,
};
