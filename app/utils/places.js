/** "London", of "London, England, United Kingdom". */
export const townOf = (label) => label.split(',')[0];

/** To about a kilometre: a group's position is public, and may be chosen at someone's front door. */
export const roughly = (degrees) => degrees && Number(degrees.toFixed(2));
