// What placeholders and example cards show until the user has typed their own text.

export const EXAMPLE_NAME = 'Alex';
export const EXAMPLE_REASON = 'To have energy for the people I love';
export const EXAMPLE_WORD = 'Steady';
