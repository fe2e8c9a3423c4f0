/** Runs in the page. Describes each control under `root` that is unusable, and each clipped text. */
export function findLayoutProblems(root, insets) {
  const TOLERANCE_PT = 0.5;
  const safeArea = {
    left: insets.left,
    top: insets.top,
    right: innerWidth - insets.right,
    bottom: innerHeight - insets.bottom,
  };
  const isInside = (box, area) =>
    Math.min(
      box.left - area.left,
      box.top - area.top,
      area.right - box.right,
      area.bottom - box.bottom,
    ) > -TOLERANCE_PT;
  const isOverlapping = (first, second) =>
    Math.min(
      first.right - second.left,
      second.right - first.left,
      first.bottom - second.top,
      second.bottom - first.top,
    ) > TOLERANCE_PT;
  const findVisibleElements = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
  const getName = (element) => element.dataset.testid ?? element.textContent;

  const problems = [];
  const controls = findVisibleElements(
    '[role=button], [role=switch], [role=radio], [role=slider], input',
  );
  if (controls.length === 0) problems.push('no control is visible');
  for (const control of controls) {
    const box = control.getBoundingClientRect();
    const visibleBox = (
      control.closest('[data-testid=session-list]') ?? control
    ).getBoundingClientRect();
    const panel = control.closest('[data-testid=panel]');
    if (Math.min(box.width, box.height) < 44 - TOLERANCE_PT)
      problems.push(`${getName(control)} is under 44 pt`);
    if (!isInside(visibleBox, safeArea))
      problems.push(`${getName(control)} is outside the safe area`);
    if (panel && !isInside(box, panel.getBoundingClientRect()))
      problems.push(`${getName(control)} is outside its panel`);
  }

  const overlayIds = ['panel', 'chord-name', 'chord-hint', 'count-in', 'save-error-banner'];
  const elements = [
    ...controls,
    ...findVisibleElements(overlayIds.map((id) => `[data-testid=${id}]`).join()),
  ];
  elements.forEach((first, index) => {
    for (const second of elements.slice(index + 1)) {
      if (
        second.contains(first) ||
        !isOverlapping(first.getBoundingClientRect(), second.getBoundingClientRect())
      )
        continue;
      problems.push(`${getName(first)} overlaps ${getName(second)}`);
    }
  });

  for (const text of findVisibleElements('[dir=auto]')) {
    if (text.scrollWidth > text.clientWidth) problems.push(`"${text.textContent}" is clipped`);
  }
  return problems;
}
