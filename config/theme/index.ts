export { gradients, themes, type GradientName, type Theme, type Tone } from './colors';
export { column, radius, shadows, space, TOUCH_TARGET } from './shape';
