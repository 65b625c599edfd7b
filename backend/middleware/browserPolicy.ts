import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";
const NONE = "'none'";

export const browserPolicy = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // React Native for the web writes its styles into the page.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'data:', 'blob:'],
    connectSrc: [SELF, 'blob:'],
    baseUri: [NONE],
    objectSrc: [NONE],
    frameAncestors: [NONE],
    formAction: [SELF],
  },
  permissionsPolicy: { microphone: ['self'], camera: [], geolocation: [] },
  // Google's sign-in window reports back to the page that opened it.
  crossOriginOpenerPolicy: false,
  // With no referrer at all, a browser would also blank the Origin header of our own forms.
  referrerPolicy: 'same-origin',
  xFrameOptions: 'DENY',
});
