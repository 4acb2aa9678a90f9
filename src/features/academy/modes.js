export const MODE_TITLES = {scramble: 'Scramble', clock: 'Beat the Clock', free: 'Free Play'};
