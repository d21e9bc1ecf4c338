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

function answerDialog(buttonName) {
  return ({ simulator }) => simulator.answerDialog(buttonName);
}

module.exports = {
  answerDialog,
  enterText,
  openTab,
  pressButton,
  pressControl,
  scrollToText,
};
