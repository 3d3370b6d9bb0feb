export const MAX_ORDER_QUANTITY = 200;
