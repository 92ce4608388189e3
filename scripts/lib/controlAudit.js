/** Runs in the page. Returns a line for each visible control without a role or a label, or under `minSizePx`. */
export function findControlProblems(minSizePx) {
  const selector = 'button, input, [tabindex="0"], [role="radio"], [role="slider"], [role="switch"]';
  const controls = [...document.querySelector('[data-testid="app-frame"]').querySelectorAll(selector)];
  return controls
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const name = control.ariaLabel || control.textContent;
      const { offsetWidth, offsetHeight } = control;
      return [
        !control.role && !control.matches('button, input') && `"${name}" has no role`,
        !control.ariaLabel && `"${name}" has no label`,
        Math.min(offsetWidth, offsetHeight) < minSizePx && `"${name}" is ${offsetWidth} x ${offsetHeight} px`,
      ].filter(Boolean);
    });
}
