import { chatScreen } from './chatScreen';

export const logOf = (page) => chatScreen(page).lines;
export const say = (page, text) => chatScreen(page).send(text);
