export const PRODUCT_NAME = 'Activity Group Events';

/** The phone app opens links of this scheme. */
export const LINK_SCHEME = 'activitygroupevents';
