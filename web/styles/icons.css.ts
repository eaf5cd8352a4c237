/**
 * Ionicons as masks, so that each takes the size and colour of its text. They share one sprite,
 * because a browser builds a whole document for every SVG image. Evaluated at build time.
 */
import { readFileSync } from 'node:fs';

import { declareUsedVariables } from './variables';

/** Gives the class `.icon-{key}`, and the variable `--icon-{key}` to assign to `--icon`. */
const ICON_FILE_NAMES = {
  add: 'add',
  alert: 'alert-circle-outline',
  calendar: 'calendar-clear-outline',
  checked: 'checkbox',
  checkmark: 'checkmark',
  'chevron-down': 'chevron-down',
  'chevron-forward': 'chevron-forward',
  close: 'close',
  dash: 'remove',
  exit: 'log-out-outline',
  globe: 'globe-outline',
  grid: 'grid-outline',
  leaf: 'leaf-outline',
  location: 'location-outline',
  lock: 'lock-closed-outline',
  offline: 'cloud-offline-outline',
  people: 'people-outline',
  phone: 'phone-portrait-outline',
  'qr-code': 'qr-code-outline',
  question: 'help',
  restaurant: 'restaurant-outline',
  search: 'search-outline',
  share: 'paper-plane-outline',
  star: 'star',
  time: 'time-outline',
  trash: 'trash-outline',
  unchecked: 'square-outline',
};
const ICON_SIZE = 512;

const iconNames = Object.keys(ICON_FILE_NAMES);

function buildSprite(): string {
  const groups = Object.values(ICON_FILE_NAMES).map((fileName, index) => {
    const svg = readFileSync(`node_modules/ionicons/dist/svg/${fileName}.svg`, 'utf8');
    return `<g transform="translate(${index * ICON_SIZE})">${svg.replace(/<\/?svg.*?>/g, '')}</g>`;
  });
  const viewBox = `0 0 ${groups.length * ICON_SIZE} ${ICON_SIZE}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" preserveAspectRatio="none">${groups.join('')}</svg>`;
}

export const css = `
  .icon,
  :is(.yes, .maybe, .no, .unanswered, button.option)::before,
  summary::after {
    content: '';
    display: inline-block;
    flex: none;
    width: 1em;
    height: 1em;
    background: currentColor;
    /* Every target supports the prefix. Without it, the bundler would write the sprite twice. */
    -webkit-mask-image: url('data:image/svg+xml,${buildSprite()}');
    mask-size: ${iconNames.length}em 1em;
    mask-position: calc(-1em * var(--icon)) 0;
    mask-repeat: no-repeat;
    vertical-align: -0.125em;
    forced-color-adjust: preserve-parent-color;
    print-color-adjust: exact;
  }
  :root { ${declareUsedVariables(iconNames.map((name, index) => [`--icon-${name}`, index]))} }
  ${iconNames.map((name, index) => `.icon-${name} { --icon: ${index} }`).join('')}
`;
