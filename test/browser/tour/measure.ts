// Each function here runs in the page, so it can use nothing from outside itself.

/** True if no skeleton shows, and nothing has changed or moved for a few frames. */
export async function isStill(loading: string) {
  let changed = false;
  const watch = new MutationObserver(() => (changed = true));
  watch.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  for (let frame = 0; frame < 3; frame++) {
    await new Promise(requestAnimationFrame);
  }
  watch.disconnect();
  return (
    !changed &&
    document.fonts.status === 'loaded' &&
    !document.querySelector(
      `[aria-label="${loading}"]:not(:has(svg), [aria-hidden="true"] *)`,
    )
  );
}

/** What overflows sideways, is cut or cannot be pressed, on the screen or the dialog in front. */
export function layoutFaults() {
  const SLACK = 1.5;
  const THUMB = 44;
  const front =
    [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const parts = [...front.querySelectorAll<HTMLElement>('*')].filter(
    part => part.checkVisibility() && !part.closest('[aria-hidden="true"]'),
  );
  const faults = new Set<string>();
  const report = (fault: string, part: HTMLElement) =>
    faults.add(
      `${fault}: ${(part.ariaLabel || part.textContent || part.className).slice(0, 40)}`,
    );
  const outwards = (part: HTMLElement): HTMLElement[] =>
    part ? [part, ...outwards(part.parentElement)] : [];
  const sticksOut = (box: DOMRect, of: Element) => {
    const { left, right } = of.getBoundingClientRect();
    return box.left < left - SLACK || box.right > right + SLACK;
  };

  /** As a count is, over the corner of an icon. */
  const isPinned = (part: HTMLElement) =>
    getComputedStyle(part.parentElement).position === 'absolute';

  /** What must hold a part: all around it, up to a strip that scrolls sideways. */
  function holdersOf(part: HTMLElement) {
    const all = outwards(part);
    const strip = all.findIndex(
      one => getComputedStyle(one).overflowX === 'auto',
    );
    return strip < 0 ? all : all.slice(0, strip);
  }

  function checkText(part: HTMLElement, text: Text) {
    const holders = holdersOf(part).filter(
      one => one.clientWidth > 0 && (!isPinned(part) || one === document.body),
    );
    const range = new Range();
    const overflows = (box: DOMRect) =>
      holders.some(holder => sticksOut(box, holder));
    if (overflows(part.getBoundingClientRect())) {
      report('overflows', part);
    }
    for (const amount of text.data.matchAll(/\d{1,3}(,\d{3})+/g)) {
      range.setStart(text, amount.index);
      range.setEnd(text, amount.index + amount[0].length);
      const lines = [...range.getClientRects()];
      if (lines.some(line => line.top !== lines[0].top || overflows(line))) {
        report('amount is cut', part);
      }
    }
  }

  function checkControl(control: HTMLElement) {
    const around = outwards(control);
    const places = around.map(one => [one.scrollLeft, one.scrollTop]);
    control.scrollIntoView({ block: 'center', inline: 'nearest' });
    // A script can scroll what a finger cannot.
    for (const one of around) {
      if (!getComputedStyle(one).overflow.includes('auto')) {
        one.scrollLeft = one.scrollTop = 0;
      }
    }
    const box = control.getBoundingClientRect();
    const hit = document.elementFromPoint(
      box.x + box.width / 2,
      box.y + box.height / 2,
    );
    const disabled = control.ariaDisabled === 'true';
    if (!(control.contains(hit) || (disabled && hit))) {
      report('out of reach', control);
    }
    if (Math.min(box.width, box.height) < THUMB) {
      report('too small to press', control);
    }
    if (
      holdersOf(control).includes(document.body) &&
      sticksOut(box, document.body)
    ) {
      report('overflows', control);
    }
    around.forEach((one, at) => {
      [one.scrollLeft, one.scrollTop] = places[at];
    });
  }

  for (const part of parts) {
    for (const child of part.childNodes) {
      if (child instanceof Text && !part.matches('textarea')) {
        checkText(part, child);
      }
    }
    if (
      part.matches(
        'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
      )
    ) {
      checkControl(part);
    }
    if (
      part instanceof HTMLInputElement &&
      /^-?[\d,]+$/.test(part.value) &&
      part.scrollWidth > part.clientWidth + SLACK
    ) {
      report('amount is cut', part);
    }
  }
  return [...faults];
}

/** All that the page shows or says to a screen reader. */
export const wordsOnPage = () =>
  [
    document.body.innerText,
    ...[...document.querySelectorAll('[aria-label], [placeholder]')].flatMap(
      part => [part.ariaLabel, part.getAttribute('placeholder')],
    ),
  ].join('\n');
