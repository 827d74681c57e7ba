import type { Page } from '@playwright/test';

export const BUNDLE_URL_PATTERN = /index\.tsx\.bundle/;

/** A browser has no font scale and no keyboard events, so a test patches them into the served bundle. */
export interface BundlePatch {
  pattern: RegExp;
  replacement: string;
}

/** Reports `fontScale` from `Dimensions`, and scales each text up to its `maxFontSizeMultiplier`. */
export function createFontScalePatches(fontScale: number): BundlePatch[] {
  const scaledStyle = `(() => {
    const { fontSize, lineHeight } = Object.assign({}, ...[props.style].flat(Infinity));
    const scale = props.allowFontScaling === false ? 1 : Math.min(${fontScale}, props.maxFontSizeMultiplier);
    const inheritedScale = 'var(--font-scale, ${fontScale})';
    return {
      ...(scale && { '--font-scale': String(scale) }),
      ...(fontSize && { fontSize: 'calc(' + fontSize + 'px * ' + inheritedScale + ')' }),
      ...(lineHeight && { lineHeight: 'calc(' + lineHeight + 'px * ' + inheritedScale + ')' }),
    };
  })()`;
  return [
    { pattern: /fontScale: 1,/g, replacement: `fontScale: ${fontScale},` },
    { pattern: /props\.style,(?= selectable| caretHidden)/g, replacement: `$& ${scaledStyle},` },
  ];
}

/** Emits the keyboard's events when a multiline field gains or loses the focus. */
export const KEYBOARD_EVENTS_PATCH: BundlePatch = {
  pattern: /const KeyboardEvents = \{[^;]+;/,
  replacement: `const KeyboardEvents = {
    addListener(eventName, listener) {
      const type = eventName.endsWith('Show') ? 'focusin' : 'focusout';
      const onFocusChange = (event) => event.target.matches('textarea') && listener({});
      document.addEventListener(type, onFocusChange);
      return { remove: () => document.removeEventListener(type, onFocusChange) };
    },
  };`,
};

/** Call before the launch. */
export async function patchBundle(page: Page, patches: BundlePatch[]): Promise<void> {
  await page.route(BUNDLE_URL_PATTERN, async (route) => {
    const response = await route.fetch({ timeout: 0 });
    let body = await response.text();
    for (const { pattern, replacement } of patches) {
      if (response.ok() && body.search(pattern) === -1) {
        throw new Error(`The bundle has no match for pattern=${pattern}`);
      }
      body = body.replace(pattern, replacement);
    }
    await route.fulfill({ response, body });
  });
}

/** Takes a keyboard's height from the app while a multiline field has the focus. */
export async function reserveKeyboardArea(page: Page): Promise<void> {
  await page.addStyleTag({
    content: `body:has(textarea:focus) { background: gray !important; #root { height: 60%; } }`,
  });
}
