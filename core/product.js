export const PRODUCT_NAME = 'Activity Group Events';
