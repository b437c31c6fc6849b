/** `require.context` exists only in Metro, so it has its own module, which Jest can mock. */
export const routeContext = require.context('../app');
