const MIN_TARGET_SIZE = 48;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  '[tabindex="0"]',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join(',');

/** Runs in the page. `offsetWidth` ignores the transform of a pressed control. */
function measureControls(elements) {
  return elements
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => ({
      hasRole: element.matches('[role], button, input, textarea'),
      label: element.ariaLabel,
      text: element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    }));
}

/** Returns the visible controls that lack a role, a label or a target of `MIN_TARGET_SIZE`. */
export async function findControlViolations(page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(measureControls);
  return controls.filter(
    ({ hasRole, label, width, height }) =>
      !hasRole || !label || Math.min(width, height) < MIN_TARGET_SIZE,
  );
}
