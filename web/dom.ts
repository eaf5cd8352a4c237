export function getElement<Type extends HTMLElement = HTMLElement>(selector: string): Type {
  const element = document.querySelector<Type>(selector);
  if (!element) {
    throw new Error(`no element matches selector=${selector}`);
  }
  return element;
}

/** Listens on the document, so that `listener` also covers elements that a refresh adds. */
export function addDelegatedListener<
  Target extends HTMLElement,
  Name extends keyof DocumentEventMap,
>(
  eventName: Name,
  selector: string,
  listener: (target: Target, event: DocumentEventMap[Name]) => unknown,
): void {
  document.addEventListener(eventName, (event) => {
    const target = event.target instanceof Element && event.target.closest<Target>(selector);
    if (target) {
      listener(target, event);
    }
  });
}

/** Leaves equal text alone, which saves a layout and a repeated screen reader announcement. */
export function setText(element: Element, text: string): void {
  if (element.textContent !== text) {
    element.textContent = text;
  }
}
