const { AxeBuilder } = require('@axe-core/playwright');

/** Resolves to axe's serious and critical findings within the CSS `selector`. */
async function findSeriousViolations(page, selector = 'html') {
  const { violations } = await new AxeBuilder({ page })
    .include(selector)
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => ({ id, elements: nodes.map(node => node.html) }));
}

module.exports = { findSeriousViolations };
