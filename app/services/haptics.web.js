const nothing = () => {};

export const haptics = { tap: nothing, success: nothing, warning: nothing };
