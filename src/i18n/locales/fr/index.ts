export { default as chat } from './chat.json';
export { default as common } from './common.json';
export { default as home } from './home.json';
export { default as refusals } from './refusals.json';
export { default as settings } from './settings.json';
