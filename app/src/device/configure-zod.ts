import * as z from 'zod';

// The page's Content-Security-Policy forbids `new Function`, with which zod would compile its parsers.
// A schema reads this setting when it is created, so an entry point imports this module first.
z.config({ jitless: true });
