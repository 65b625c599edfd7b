import * as z from 'zod';

// Zod would compile its parsers with `new Function`, which the web app's security policy forbids.
// It decides as each schema is built, so an entry point imports this file first.
z.config({ jitless: true });
